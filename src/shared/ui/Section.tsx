import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, sizes } from '../theme.ts';

type SectionProps = { children: ReactNode };

/** A white card of rows, edge to edge. */
export const Section = ({ children }: SectionProps) => <View style={styles.card}>{children}</View>;

/** A white card of fields and other controls. */
export const FormSection = ({ children }: SectionProps) => (
  <View style={[styles.card, styles.form]}>{children}</View>
);

const styles = StyleSheet.create({
  card: {
    backgroundColor: colours.white,
    borderRadius: sizes.radius,
    paddingVertical: 8,
    overflow: 'hidden',
  },
  form: { paddingHorizontal: sizes.edge, paddingVertical: 18, gap: 12 },
});
