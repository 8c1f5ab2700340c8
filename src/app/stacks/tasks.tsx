import { TasksScreen } from '../../screens/tasks/TasksScreen.tsx';
import { Screen, ScreenStack } from '../ScreenStack.tsx';

export const TasksStack = () => (
  <ScreenStack>
    <Screen name="Tasks" component={TasksScreen} />
  </ScreenStack>
);

export const taskEditors = null;
