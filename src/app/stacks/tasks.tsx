import { TaskDetailScreen } from '../../screens/tasks/TaskDetailScreen.tsx';
import { TaskEditorScreen } from '../../screens/tasks/TaskEditorScreen.tsx';
import { TasksScreen } from '../../screens/tasks/TasksScreen.tsx';
import { Screen, ScreenStack } from '../ScreenStack.tsx';

export const TasksStack = () => (
  <ScreenStack>
    <Screen name="Tasks" component={TasksScreen} />
    <Screen name="TaskDetail" component={TaskDetailScreen} />
  </ScreenStack>
);

export const taskEditors = <Screen name="TaskEditor" component={TaskEditorScreen} />;
