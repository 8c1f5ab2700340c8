import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const ConcealedContext = createContext(false);

type ConcealableProps = { concealed: boolean; children: ReactNode };

/** Concealed children stay mounted, but cannot be seen, touched, read aloud or announced. */
export const Concealable = ({ concealed, children }: ConcealableProps) => (
  <View
    collapsable={false}
    aria-hidden={concealed}
    style={[styles.screen, concealed && styles.concealed]}
  >
    <ConcealedContext value={concealed}>{children}</ConcealedContext>
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  concealed: { opacity: 0, pointerEvents: 'none' },
});
