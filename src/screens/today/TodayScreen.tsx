import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { selectChildren } from '../../features/records/selectors.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useDayPlan } from '../../features/today/useDayPlan.ts';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';
import { DoseNotices } from '../../widgets/doses/DoseNotices.tsx';
import { RefusedTaskNotices } from '../../widgets/tasks/RefusedTaskNotices.tsx';
import { DosesGroup } from '../../widgets/today/DosesGroup.tsx';
import { EventsGroup } from '../../widgets/today/EventsGroup.tsx';
import { LeadCard } from '../../widgets/today/LeadCard.tsx';
import { MyTasksGroup } from '../../widgets/today/MyTasksGroup.tsx';
import { NextSteps } from '../../widgets/today/NextSteps.tsx';
import { NoChildYet } from '../../widgets/today/NoChildYet.tsx';
import { QuickActions } from '../../widgets/today/QuickActions.tsx';
import { TodayHeader } from '../../widgets/today/TodayHeader.tsx';
import { TodayPage } from '../../widgets/today/TodayPage.tsx';

export const TodayScreen = () => {
  const { t } = useTranslation('today');
  const { isParent, readOnly } = useAccess();
  const hasChildren = useSelect(selectChildren).length > 0;
  const plan = useDayPlan();
  const isQuietDay = Object.values(plan).every(list => list.length === 0);

  return (
    <TodayPage>
      <TodayHeader>
        <LeadCard plan={plan} />
        <QuickActions />
      </TodayHeader>
      <DoseNotices />
      <RefusedTaskNotices />
      {!hasChildren && <NoChildYet />}
      <DosesGroup slots={plan.slots} />
      {hasChildren && isParent && !readOnly && <NextSteps />}
      <EventsGroup occurrences={plan.occurrences} />
      <MyTasksGroup tasks={plan.tasks} />
      {hasChildren && isQuietDay && <EmptyState icon={Sun} text={t('empty.quietDay')} />}
    </TodayPage>
  );
};
