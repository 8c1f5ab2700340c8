import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes } from '../theme.ts';
import { ADD_BUTTON_CLEARANCE } from './AddButton.tsx';

/** A page's scrolling column of sections and groups. */
export const Sections = ({ children }: { children: ReactNode }) => (
  <ScrollView contentContainerStyle={styles.column}>{children}</ScrollView>
);

const styles = StyleSheet.create({
  column: { gap: sizes.gap, paddingTop: sizes.gap, paddingBottom: ADD_BUTTON_CLEARANCE },
});
