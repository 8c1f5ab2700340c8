import { usePushPrompt } from '../features/push/usePushPrompt.ts';
import { useTappedNotification } from '../features/push/useTappedNotification.ts';
import { Screen, ScreenStack } from './ScreenStack.tsx';
import { calendarEditors } from './stacks/calendar.tsx';
import { familyEditors } from './stacks/family.tsx';
import { medicationEditors } from './stacks/medications.tsx';
import { taskEditors } from './stacks/tasks.tsx';
import { TabNavigator } from './TabNavigator.tsx';

const Tabs = () => {
  usePushPrompt();
  useTappedNotification();
  return <TabNavigator />;
};

/** A family's screens: the tabs, and the editors that cover them. */
export const MainNavigator = () => (
  <ScreenStack>
    <Screen name="Tabs" component={Tabs} />
    {calendarEditors}
    {medicationEditors}
    {taskEditors}
    {familyEditors}
  </ScreenStack>
);
