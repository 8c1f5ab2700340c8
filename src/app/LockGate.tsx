import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectIsCovered } from '../features/lock/lockSlice.ts';
import { useSelect } from '../features/store/hooks.ts';
import { LockScreen } from '../screens/security/LockScreen.tsx';
import { Concealable } from '../shared/ui/Concealable.tsx';
import { Mark } from '../shared/ui/Mark.tsx';
import { SheetHost } from '../shared/ui/SheetHost.tsx';
import { WelcomeGround } from '../shared/ui/WelcomeGround.tsx';

/** What the app switcher shows, and what a return shows until the lock has decided. */
const Cover = () => (
  <WelcomeGround>
    <View style={styles.centre}>
      <Mark width={120} />
    </View>
  </WelcomeGround>
);

/** The app stays mounted under the lock, so unlocking finds each screen as it was left. */
export const LockGate = ({ children }: { children: ReactNode }) => {
  const locked = useSelect(state => state.lock.locked);
  const concealed = useSelect(selectIsCovered) || locked;

  return (
    <>
      <Concealable concealed={concealed}>{children}</Concealable>
      {concealed && (
        <View style={StyleSheet.absoluteFill}>
          <SheetHost>{locked ? <LockScreen /> : <Cover />}</SheetHost>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
