import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Refresh from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { timeAndDay } from '../../features/doses/wording.ts';
import { selectOverview, selectZone } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import {
  selectClockLag,
  selectIsCaughtUp,
  selectIsOffline,
} from '../../features/sync/connectionSlice.ts';
import { formatDuration } from '../../features/time/timeFormat.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { Notice } from '../../shared/ui/Notice.tsx';

/** While the phone may lack a dose, a sheet without a warning must not read as all clear. */
export const BehindNotice = () => {
  const { t } = useTranslation('doses');
  const isOffline = useSelect(selectIsOffline);
  const isCaughtUp = useSelect(selectIsCaughtUp);
  const syncedAt = useSelect(state => selectOverview(state).syncedAt);
  const time = timeAndDay(syncedAt, useSelect(selectZone), useTimeFormat());
  if (isCaughtUp && !isOffline) return null;

  return (
    <Notice
      tone="accent"
      icon={isOffline ? CloudOff : Refresh}
      title={t('log.lastSynced', { time })}
      text={t(isOffline ? 'log.offline' : 'log.catchingUp')}
    />
  );
};

/** Explains a given-at time that differs from the one in the status bar. */
export const WrongClockNotice = () => {
  const { t } = useTranslation('doses');
  const lag = useSelect(selectClockLag);
  if (lag === 0) return null;

  const gap = formatDuration(Math.abs(lag));
  return (
    <Notice
      tone="accent"
      icon={Clock}
      title={t(lag > 0 ? 'log.clockSlow' : 'log.clockFast', { gap })}
      text={t('log.clockCorrected')}
    />
  );
};
