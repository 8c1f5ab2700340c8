import { TRIAL_DAYS } from '@twinporch/domain';
import { StyleSheet, View } from 'react-native';

import { colours, gradients, sizes } from '../../shared/theme.ts';
import { Gradient } from '../../shared/ui/Gradient.tsx';

/** Pictures a count of days that the text above it gives. */
export const TrialBar = ({ daysLeft }: { daysLeft: number }) => (
  <View aria-hidden style={[styles.bar, styles.track]}>
    <View style={[styles.bar, { width: `${(100 * daysLeft) / TRIAL_DAYS}%` }]}>
      <Gradient stops={gradients.accent} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4, overflow: 'hidden' },
  track: { marginHorizontal: sizes.inset, marginBottom: 12, backgroundColor: colours.track },
});
