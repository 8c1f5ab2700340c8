import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';

import { colours, gradients } from '../theme.ts';
import { Gradient } from './Gradient.tsx';

/** The full-screen gradient behind Sign in and the lock. */
export const WelcomeGround = ({ children }: { children?: ReactNode }) => (
  <View style={styles.screen}>
    <StatusBar barStyle="light-content" />
    <Gradient stops={gradients.welcome} direction="rising" />
    <View style={[styles.bubble, styles.upperBubble]} />
    <View style={[styles.bubble, styles.lowerBubble]} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: gradients.welcome[0] },
  bubble: { position: 'absolute', borderRadius: 130, backgroundColor: colours.faintWhite },
  upperBubble: { width: 260, height: 260, left: -130, top: -82 },
  lowerBubble: { width: 220, height: 220, right: -110, top: '31%' },
});
