import { isPossibleDouble, type Dose } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { isOnlyOnThisPhone } from '../../features/doses/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import type { RowStatus } from '../../shared/ui/Row.tsx';

/** Why the server turned a queued dose down, if it did. */
export const useRefusalReason = (dose?: Dose): string | undefined =>
  useSelect(state => state.queue.find(entry => entry.clientId === dose?.clientId)?.reason);

/** What sets a dose apart from the usual, if anything does. */
export const useDoseStatus = (dose?: Dose): RowStatus | null => {
  const { t } = useTranslation('doses');
  const refusalReason = useRefusalReason(dose);

  if (!dose) return null;
  if (refusalReason) return { text: t('status.refused'), colour: 'error' };
  if (isOnlyOnThisPhone(dose)) return { text: t('status.waiting'), colour: 'secondary' };
  if (dose.errorAt) return { text: t('status.error'), colour: 'secondary' };
  return isPossibleDouble(dose) ? { text: t('status.double'), colour: 'error' } : null;
};
