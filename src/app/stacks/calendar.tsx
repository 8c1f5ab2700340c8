import { CalendarScreen } from '../../screens/calendar/CalendarScreen.tsx';
import { Screen, ScreenStack } from '../ScreenStack.tsx';

export const CalendarStack = () => (
  <ScreenStack>
    <Screen name="Calendar" component={CalendarScreen} />
  </ScreenStack>
);

export const calendarEditors = null;
