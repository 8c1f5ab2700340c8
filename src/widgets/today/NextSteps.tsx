import CalendarRange from 'lucide-react-native/icons/calendar-range';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Cross from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { useNextSteps } from '../../features/today/useNextSteps.ts';
import { swatches } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { Group } from '../../shared/ui/Group.tsx';
import { IconButton } from '../../shared/ui/IconButton.tsx';
import { Row } from '../../shared/ui/Row.tsx';

const STEP_ROWS = {
  invite: { icon: UserPlus, swatch: swatches.orange, screen: 'Invite' },
  schedule: { icon: CalendarRange, swatch: swatches.indigo, screen: 'CustodySchedule' },
} as const;

export const NextSteps = () => {
  const { t } = useTranslation('today');
  const router = useRouter();
  const { steps, skip } = useNextSteps();
  if (steps.length === 0) return null;

  return (
    <Group title={t('steps.title')}>
      {steps.map(step => {
        const { icon, swatch, screen } = STEP_ROWS[step];
        return (
          <Row
            key={step}
            leading={<IconBadge icon={icon} swatch={swatch} />}
            title={t(`steps.${step}.title`)}
            detail={t(`steps.${step}.text`)}
            trailing={null}
            onPress={() => router.navigate(screen)}
            control={
              <IconButton
                icon={Cross}
                colour="quietIcon"
                label={t(`steps.${step}.skip`)}
                onPress={() => skip(step)}
              />
            }
          />
        );
      })}
    </Group>
  );
};
