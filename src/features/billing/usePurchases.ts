import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BillingUnavailable } from '../../shared/device/billing.ts';
import { useServices } from '../../shared/device/ServicesContext.ts';
import { showToast } from '../../shared/ui/Toasts.tsx';
import { sendReceipt } from '../api/families.ts';
import { useWrite } from '../api/useWrite.ts';
import { selectFamilyId } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';

type Purchases = {
  /** True in a build without store billing. */
  unavailable: boolean;
  subscribe: () => Promise<void>;
  restore: () => Promise<void>;
};

export const usePurchases = (): Purchases => {
  const { t } = useTranslation('family');
  const { billing } = useServices();
  const write = useWrite();
  const familyId = useSelect(selectFamilyId);
  const [unavailable, setUnavailable] = useState(false);

  useEffect(() => {
    billing.getEntitlement().catch(error => setUnavailable(error instanceof BillingUnavailable));
  }, [billing]);

  const redeem = async (receipt: string): Promise<void> => {
    const { entitlement } = await write(http => sendReceipt(http, familyId, receipt));
    showToast(t(entitlement === 'active' ? 'subscription.thanks' : 'subscription.lapsed'));
  };
  const showStoreFailure = (): void => showToast(t('subscription.storeDown'), 'error');

  return {
    unavailable,
    subscribe: () =>
      billing.purchase().then(async receipt => {
        if (receipt) await redeem(receipt);
      }, showStoreFailure),
    restore: () =>
      billing.restore().then(async receipt => {
        if (receipt) await redeem(receipt);
        else showToast(t('subscription.nothingToRestore'));
      }, showStoreFailure),
  };
};
