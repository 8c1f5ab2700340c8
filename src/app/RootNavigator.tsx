import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { watchStore } from '../features/billing/watchStore.ts';
import { listenForInvites } from '../features/invites/heldInvite.ts';
import { useOnceUnlocked } from '../features/lock/useOnceUnlocked.ts';
import { selectMe } from '../features/records/selectors.ts';
import { useSelect, useStoreDispatch } from '../features/store/hooks.ts';
import type { StoreState } from '../features/store/store.ts';
import { CreateFamilyScreen } from '../screens/welcome/CreateFamilyScreen.tsx';
import { FamilyLoadingScreen } from '../screens/welcome/FamilyLoadingScreen.tsx';
import { JoinFamilyScreen } from '../screens/welcome/JoinFamilyScreen.tsx';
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

const StageNavigator = () => {
  const dispatch = useStoreDispatch();
  const stage = useSelect(selectStage);
  const familyId = useSelect(state => state.session.familyId);
  const role = useSelect(state => state.records.overview && selectMe(state).role);

  useEffect(() => {
    if (role === 'owner') return dispatch(watchStore());
  }, [dispatch, familyId, role]);

  // The key unmounts screens and sheets together, the moment their records or a parent's rights go.
  const key = `${stage} ${familyId} ${role === 'caregiver'}`;
  return (
    <NavigationContainer key={key} theme={NAVIGATION_THEME}>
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

/** An invite lies over the other screens, so that a link opened mid-edit loses nothing typed. */
export const RootNavigator = () => {
  const dispatch = useStoreDispatch();
  const inviteToken = useOnceUnlocked(
    useSelect(({ session }) => (session.token ? session.inviteToken : null)),
  );

  useEffect(() => dispatch(listenForInvites()), [dispatch]);

  return (
    <View style={styles.screen}>
      <View collapsable={false} aria-hidden={inviteToken !== null} style={styles.screen}>
        <StageNavigator />
      </View>
      {inviteToken !== null && (
        <View style={StyleSheet.absoluteFill}>
          <SheetHost key={inviteToken}>
            <JoinFamilyScreen token={inviteToken} />
          </SheetHost>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
