import { selectFamily } from '../../features/records/selectors.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { Section } from '../../shared/ui/Section.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { AccountRow } from '../../widgets/account/AccountRow.tsx';
import { ChildrenRow } from '../../widgets/children/ChildrenRow.tsx';
import { FamilySettingsRow, MyFamiliesRow } from '../../widgets/family/FamilyRows.tsx';
import { SecurityRow } from '../../widgets/lock/SecurityRow.tsx';
import { MembersRow } from '../../widgets/members/MembersRow.tsx';
import { NotificationsRow } from '../../widgets/notifications/NotificationsRow.tsx';
import { Page } from '../../widgets/page/Page.tsx';
import { SubscriptionRow } from '../../widgets/subscription/SubscriptionRow.tsx';

export const FamilyScreen = () => {
  const { name } = useSelect(selectFamily);
  const { isParent } = useAccess();

  return (
    <Page title={name} panel={<AccountRow />}>
      <Sections>
        <Section>
          <ChildrenRow />
          <MembersRow />
        </Section>
        <Section>
          <NotificationsRow />
          <SecurityRow />
        </Section>
        {isParent && (
          <Section>
            <SubscriptionRow />
          </Section>
        )}
        <Section>
          <MyFamiliesRow />
          <FamilySettingsRow />
        </Section>
      </Sections>
    </Page>
  );
};
