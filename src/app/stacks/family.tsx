import { ChildEditorScreen } from '../../screens/family/ChildEditorScreen.tsx';
import { ChildrenScreen } from '../../screens/family/ChildrenScreen.tsx';
import { FamilyScreen } from '../../screens/family/FamilyScreen.tsx';
import { Screen, ScreenStack } from '../ScreenStack.tsx';

export const FamilyStack = () => (
  <ScreenStack>
    <Screen name="Family" component={FamilyScreen} />
    <Screen name="Children" component={ChildrenScreen} />
  </ScreenStack>
);

export const familyEditors = <Screen name="ChildEditor" component={ChildEditorScreen} />;
