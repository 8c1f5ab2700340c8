import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectChildren, selectParents } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { Page } from '../../widgets/page/Page.tsx';
import { ScheduleEditor } from '../../widgets/schedule/ScheduleEditor.tsx';

export const CustodyScheduleScreen = () => {
  const { t } = useTranslation('calendar');
  const router = useRouter();
  const parentIds = useSelect(selectParents).map(parent => parent.userId);
  const hasChildren = useSelect(selectChildren).length > 0;

  if (parentIds.length > 1 && hasChildren) return <ScheduleEditor parentIds={parentIds} />;

  return (
    <Page title={t('schedule.title')}>
      <Sections>
        {parentIds.length > 1 ? (
          <EmptyState
            icon={UserPlus}
            text={t('schedule.needsChild')}
            action={{
              label: t('schedule.addChild'),
              onPress: () => router.navigate('ChildEditor', {}),
            }}
          />
        ) : (
          <EmptyState
            icon={UserPlus}
            text={t('schedule.needsParent')}
            action={{ label: t('schedule.invite'), onPress: () => router.navigate('Invite') }}
          />
        )}
      </Sections>
    </Page>
  );
};
