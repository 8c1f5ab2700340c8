import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../features/navigation/routes.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectMembers } from '../../features/records/selectors.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { MemberDetails } from '../../widgets/members/MemberDetails.tsx';
import { Page } from '../../widgets/page/Page.tsx';

export const MemberScreen = ({ route }: ScreenProps<'Member'>) => {
  const { t } = useTranslation('family');
  const router = useRouter();
  const name = useNames().person(route.params.userId);
  const member = useSelect(selectMembers).find(({ userId }) => userId === route.params.userId);

  return (
    <Page title={name}>
      <Sections>
        {member ? (
          <MemberDetails member={member} />
        ) : (
          <EmptyState
            icon={UserMinus}
            text={t('member.gone', { name })}
            action={{ label: t('member.backToList'), onPress: router.goBack }}
          />
        )}
      </Sections>
    </Page>
  );
};
