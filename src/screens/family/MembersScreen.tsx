import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { usePendingInvites } from '../../features/invites/usePendingInvites.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectMembers } from '../../features/records/selectors.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Hint } from '../../shared/ui/Field.tsx';
import { Group } from '../../shared/ui/Group.tsx';
import { FormSection, Section } from '../../shared/ui/Section.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { PendingInviteRow } from '../../widgets/invites/PendingInviteRow.tsx';
import { MemberRow } from '../../widgets/members/MemberRow.tsx';
import { Page } from '../../widgets/page/Page.tsx';

export const MembersScreen = () => {
  const { t } = useTranslation('family');
  const router = useRouter();
  const members = useSelect(selectMembers);
  const invites = usePendingInvites();
  const { isParent } = useAccess();

  return (
    <Page title={t('members.title')}>
      <Sections>
        <Section>
          {members.map(member => (
            <MemberRow key={member.userId} member={member} />
          ))}
        </Section>
        {isParent && (
          <FormSection>
            <Hint>{t('members.inviteHint')}</Hint>
            <Button
              icon={UserPlus}
              label={t('invite.title')}
              onPress={() => router.navigate('Invite')}
            />
          </FormSection>
        )}
        {invites.length > 0 && (
          <Group title={t('members.invites')}>
            {invites.map(invite => (
              <PendingInviteRow key={invite.id} invite={invite} />
            ))}
          </Group>
        )}
      </Sections>
    </Page>
  );
};
