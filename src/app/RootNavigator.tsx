import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { useSelect } from '../features/store/hooks.ts';
import type { StoreState } from '../features/store/store.ts';
import { CreateFamilyScreen } from '../screens/welcome/CreateFamilyScreen.tsx';
import { FamilyLoadingScreen } from '../screens/welcome/FamilyLoadingScreen.tsx';
import { SignInScreen } from '../screens/welcome/SignInScreen.tsx';
import { colours } from '../shared/theme.ts';
import { SheetHost } from '../shared/ui/SheetHost.tsx';
import { MainNavigator } from './MainNavigator.tsx';
import { Screen, ScreenStack } from './ScreenStack.tsx';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colours.page },
};

type Stage = 'signedOut' | 'noFamily' | 'loadingFamily' | 'inFamily';

const selectStage = ({ session, records }: StoreState): Stage => {
  if (!session.token) return 'signedOut';
  if (!session.familyId) return 'noFamily';
  return records.overview ? 'inFamily' : 'loadingFamily';
};

export const RootNavigator = () => {
  const stage = useSelect(selectStage);
  const familyId = useSelect(state => state.session.familyId);

  // The key unmounts a family's screens and sheets together, at the moment its records go.
  return (
    <NavigationContainer key={`${stage} ${familyId}`} theme={NAVIGATION_THEME}>
      <SheetHost>
        {stage === 'inFamily' ? (
          <MainNavigator />
        ) : (
          <ScreenStack>
            {stage === 'signedOut' && <Screen name="SignIn" component={SignInScreen} />}
            {stage === 'noFamily' && <Screen name="CreateFamily" component={CreateFamilyScreen} />}
            {stage === 'loadingFamily' && (
              <Screen name="FamilyLoading" component={FamilyLoadingScreen} />
            )}
          </ScreenStack>
        )}
      </SheetHost>
    </NavigationContainer>
  );
};
