import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../shared/ui/EmptyState.tsx';

/** `onOpenSchedule` is left out for someone who cannot set one up. */
export const EmptyCalendar = ({ onOpenSchedule }: { onOpenSchedule?: () => void }) => {
  const { t } = useTranslation('calendar');
  return (
    <EmptyState
      icon={CalendarDays}
      text={t(onOpenSchedule ? 'empty.forParent' : 'empty.forReader')}
      action={
        onOpenSchedule && {
          label: t('empty.action'),
          look: 'accent',
          small: true,
          onPress: onOpenSchedule,
        }
      }
    />
  );
};
