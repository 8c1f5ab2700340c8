import { ChildEditorScreen } from '../../screens/family/ChildEditorScreen.tsx';
import { ChildrenScreen } from '../../screens/family/ChildrenScreen.tsx';
import { Screen, ScreenStack } from '../ScreenStack.tsx';

export const FamilyStack = () => (
  <ScreenStack>
    <Screen name="Children" component={ChildrenScreen} />
  </ScreenStack>
);

export const familyEditors = <Screen name="ChildEditor" component={ChildEditorScreen} />;
