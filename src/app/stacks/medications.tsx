import { DoseHistoryScreen } from '../../screens/medications/DoseHistoryScreen.tsx';
import { MedicationEditorScreen } from '../../screens/medications/MedicationEditorScreen.tsx';
import { MedicationsScreen } from '../../screens/medications/MedicationsScreen.tsx';
import { Screen, ScreenStack } from '../ScreenStack.tsx';

export const MedicationsStack = () => (
  <ScreenStack>
    <Screen name="Medications" component={MedicationsScreen} />
    <Screen name="DoseHistory" component={DoseHistoryScreen} />
  </ScreenStack>
);

export const medicationEditors = (
  <Screen name="MedicationEditor" component={MedicationEditorScreen} />
);
