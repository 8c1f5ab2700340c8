import { CalendarScreen } from '../../screens/calendar/CalendarScreen.tsx';
import { CustodyScheduleScreen } from '../../screens/calendar/CustodyScheduleScreen.tsx';
import { EventDetailScreen } from '../../screens/calendar/EventDetailScreen.tsx';
import { EventEditorScreen } from '../../screens/calendar/EventEditorScreen.tsx';
import { Screen, ScreenStack } from '../ScreenStack.tsx';

export const CalendarStack = () => (
  <ScreenStack>
    <Screen name="Calendar" component={CalendarScreen} />
    <Screen name="EventDetail" component={EventDetailScreen} />
  </ScreenStack>
);

export const calendarEditors = (
  <>
    <Screen name="EventEditor" component={EventEditorScreen} />
    <Screen name="CustodySchedule" component={CustodyScheduleScreen} />
  </>
);
