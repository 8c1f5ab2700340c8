import { useTranslation } from 'react-i18next';

import { selectZone } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { zoneName } from '../../features/time/timeFormat.ts';
import { useLocale } from '../../shared/device/useLocale.ts';
import { Hint } from '../../shared/ui/Field.tsx';

/** "Times are in New York time" on a phone in another zone than the family's, else null. */
export const useZoneNote = (): string | null => {
  const { t } = useTranslation();
  const zone = useSelect(selectZone);
  const { timeZone } = useLocale();
  return timeZone === zone ? null : t('zoneNote', { zone: zoneName(zone) });
};

export const ZoneNote = () => {
  const note = useZoneNote();
  return note && <Hint>{note}</Hint>;
};
