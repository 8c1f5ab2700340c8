import { TodayScreen } from '../../screens/today/TodayScreen.tsx';
import { Screen, ScreenStack } from '../ScreenStack.tsx';

export const TodayStack = () => (
  <ScreenStack>
    <Screen name="Today" component={TodayScreen} />
  </ScreenStack>
);
