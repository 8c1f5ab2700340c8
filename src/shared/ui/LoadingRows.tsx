import { StyleSheet, View } from 'react-native';

import { colours, sizes } from '../theme.ts';
import { Section } from './Section.tsx';

/** The outline of a section whose rows are on their way. The label is spoken. */
export const LoadingRows = ({ label, count = 3 }: { label: string; count?: number }) => (
  <Section>
    <View accessible role="progressbar" aria-label={label}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.disc} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: '70%' }]} />
            <View style={[styles.line, { width: '45%' }]} />
          </View>
        </View>
      ))}
    </View>
  </Section>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: sizes.inset, paddingVertical: 10 },
  disc: { width: 44, height: 44, borderRadius: 22, backgroundColor: colours.field },
  lines: { flex: 1, justifyContent: 'center', gap: 8 },
  line: { height: 12, borderRadius: 6, backgroundColor: colours.field },
});
