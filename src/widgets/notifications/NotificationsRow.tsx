import { REMINDER_CATEGORIES, REMINDER_CHANNELS } from '@twinporch/domain';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectIsPushOff } from '../../features/push/selectors.ts';
import { selectOverview } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { swatches } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { Row } from '../../shared/ui/Row.tsx';

const useSummary = (): string => {
  const { t } = useTranslation('notifications');
  const { wallTime } = useTimeFormat();
  const prefs = useSelect(state => selectOverview(state).notificationPrefs);
  const isPushOff = useSelect(selectIsPushOff);
  const channels = REMINDER_CHANNELS.filter(channel => channel === 'email' || !isPushOff).filter(
    channel => REMINDER_CATEGORIES.some(category => prefs[category][channel]),
  );

  const { quietStart, quietEnd } = prefs;
  if (quietStart && quietEnd && channels.includes('push')) {
    return t('summary.quiet', { start: wallTime(quietStart), end: wallTime(quietEnd) });
  }
  return channels.length > 1 ? t('summary.both') : t(`summary.${channels[0] ?? 'none'}`);
};

export const NotificationsRow = () => {
  const { t } = useTranslation('notifications');
  const router = useRouter();
  const summary = useSummary();

  return (
    <Row
      title={t('title')}
      detail={summary}
      leading={<IconBadge icon={Bell} swatch={swatches.orange} />}
      onPress={() => router.navigate('Notifications')}
    />
  );
};
