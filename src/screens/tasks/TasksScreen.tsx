import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useChildFilter } from '../../features/records/useChildFilter.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useTaskGroups } from '../../features/tasks/useTaskGroups.ts';
import { sizes } from '../../shared/theme.ts';
import { AddButton } from '../../shared/ui/AddButton.tsx';
import { Button } from '../../shared/ui/Button.tsx';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';
import { GroupedList } from '../../shared/ui/GroupedList.tsx';
import { LoadingRows } from '../../shared/ui/LoadingRows.tsx';
import { Page } from '../../widgets/page/Page.tsx';
import { ChildFilter } from '../../widgets/people/ChildFilter.tsx';
import { RefusedTaskNotices } from '../../widgets/tasks/RefusedTaskNotices.tsx';
import { TaskRow } from '../../widgets/tasks/TaskRow.tsx';
import { ZoneNote } from '../../widgets/time/ZoneNote.tsx';

const GROUP_ORDER = ['mine', 'others', 'done'] as const;

export const TasksScreen = () => {
  const { t } = useTranslation(['tasks', 'common']);
  const router = useRouter();
  const names = useNames();
  const { isParent, readOnly } = useAccess();
  const [childId, setChildId] = useChildFilter();
  const { groups, isLoading, showEarlier } = useTaskGroups(childId);
  const canAdd = isParent && !readOnly;
  const add = { label: t('add'), onPress: () => router.navigate('TaskEditor', { childId }) };

  const listed = GROUP_ORDER.filter(key => groups[key].length > 0).map(key => {
    const count = groups[key].length;
    const detail = key === 'done' && showEarlier ? t('latest', { count }) : String(count);
    return { key, title: t(`groups.${key}`), detail, data: groups[key] };
  });
  const whenNoTasks = t(canAdd ? 'empty.canAdd' : 'empty.cannotAdd');
  const whenEmpty = childId ? t('empty.child', { name: names.children([childId]) }) : whenNoTasks;
  const earlierButton = showEarlier && (
    <Button look="link" label={t('showEarlier')} onPress={showEarlier} />
  );

  return (
    <Page
      title={t('common:tabs.tasks')}
      panel={
        <>
          <ChildFilter childId={childId} onChange={setChildId} />
          <ZoneNote />
        </>
      }
    >
      <GroupedList
        groups={listed}
        keyOf={task => task.id}
        renderRow={task => <TaskRow task={task} />}
        header={<RefusedTaskNotices style={styles.notice} />}
        empty={<EmptyState icon={CircleCheckBig} text={whenEmpty} action={canAdd && add} />}
        footer={isLoading ? <LoadingRows label={t('common:loading')} /> : earlierButton}
      />
      {canAdd && listed.length > 0 && <AddButton {...add} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  notice: { marginTop: sizes.gap },
});
