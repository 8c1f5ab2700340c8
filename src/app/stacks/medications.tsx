import { MedicationsScreen } from '../../screens/medications/MedicationsScreen.tsx';
import { Screen, ScreenStack } from '../ScreenStack.tsx';

export const MedicationsStack = () => (
  <ScreenStack>
    <Screen name="Medications" component={MedicationsScreen} />
  </ScreenStack>
);

export const medicationEditors = null;
