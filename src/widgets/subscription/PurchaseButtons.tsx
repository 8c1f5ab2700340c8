import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/api/useAction.ts';
import { useEntitlement } from '../../features/billing/useEntitlement.ts';
import { usePurchases } from '../../features/billing/usePurchases.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { selectIsOffline } from '../../features/sync/connectionSlice.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Notice } from '../../shared/ui/Notice.tsx';

export const PurchaseButtons = () => {
  const { t } = useTranslation('family');
  const { entitlement } = useEntitlement();
  const isOffline = useSelect(selectIsOffline);
  const purchases = usePurchases();
  const subscribe = useAction(purchases.subscribe);
  const restore = useAction(purchases.restore);

  if (purchases.unavailable) {
    return (
      <Notice
        tone="accent"
        title={t('subscription.unavailable')}
        text={t('subscription.unavailableText')}
      />
    );
  }
  if (isOffline) return <Notice tone="accent" title={t('subscription.offline')} />;

  return (
    <>
      {entitlement !== 'active' && (
        <Button label={t('subscription.subscribe')} onPress={subscribe.run} busy={subscribe.busy} />
      )}
      <Button
        small
        look="link"
        label={t('subscription.restore')}
        onPress={restore.run}
        busy={restore.busy}
      />
    </>
  );
};
