import { EventDetailScreen } from '../../screens/calendar/EventDetailScreen.tsx';
import { TaskDetailScreen } from '../../screens/tasks/TaskDetailScreen.tsx';
import { TodayScreen } from '../../screens/today/TodayScreen.tsx';
import { Screen, ScreenStack } from '../ScreenStack.tsx';

export const TodayStack = () => (
  <ScreenStack>
    <Screen name="Today" component={TodayScreen} />
    <Screen name="EventDetail" component={EventDetailScreen} />
    <Screen name="TaskDetail" component={TaskDetailScreen} />
  </ScreenStack>
);
