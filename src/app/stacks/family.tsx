import { AccountScreen } from '../../screens/family/AccountScreen.tsx';
import { ChildEditorScreen } from '../../screens/family/ChildEditorScreen.tsx';
import { ChildrenScreen } from '../../screens/family/ChildrenScreen.tsx';
import { FamilyScreen } from '../../screens/family/FamilyScreen.tsx';
import { FamilySettingsScreen } from '../../screens/family/FamilySettingsScreen.tsx';
import { InviteScreen } from '../../screens/family/InviteScreen.tsx';
import { MemberScreen } from '../../screens/family/MemberScreen.tsx';
import { MembersScreen } from '../../screens/family/MembersScreen.tsx';
import { SubscriptionScreen } from '../../screens/family/SubscriptionScreen.tsx';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen.tsx';
import { SecurityScreen } from '../../screens/security/SecurityScreen.tsx';
import { CreateFamilyScreen } from '../../screens/welcome/CreateFamilyScreen.tsx';
import { Screen, ScreenStack } from '../ScreenStack.tsx';

export const FamilyStack = () => (
  <ScreenStack>
    <Screen name="Family" component={FamilyScreen} />
    <Screen name="Children" component={ChildrenScreen} />
    <Screen name="Members" component={MembersScreen} />
    <Screen name="Member" component={MemberScreen} />
    <Screen name="Notifications" component={NotificationSettingsScreen} />
    <Screen name="Security" component={SecurityScreen} />
    <Screen name="FamilySettings" component={FamilySettingsScreen} />
  </ScreenStack>
);

export const familyEditors = (
  <>
    <Screen name="Account" component={AccountScreen} />
    <Screen name="ChildEditor" component={ChildEditorScreen} />
    <Screen name="CreateFamily" component={CreateFamilyScreen} />
    <Screen name="Invite" component={InviteScreen} />
    <Screen name="Subscription" component={SubscriptionScreen} />
  </>
);
