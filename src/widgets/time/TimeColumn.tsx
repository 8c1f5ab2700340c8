import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colours } from '../../shared/theme.ts';
import { Text } from '../../shared/ui/Text.tsx';

/** The start of a timed row: "3:30" over "PM", or "All" over "day", and a rule. */
export const TimeColumn = ({ text }: { text: string }) => {
  const { fontScale } = useWindowDimensions();
  const [first, ...rest] = text.split(' ');
  return (
    <View style={[styles.column, { minWidth: 58 * Math.min(fontScale, 1.6) }]}>
      <Text variant="row" colour="secondary">
        {first}
      </Text>
      {rest.length > 0 && (
        <Text variant="caption" colour="secondary">
          {rest.join(' ')}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  column: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingRight: 8,
    borderRightWidth: 1,
    borderColor: colours.track,
  },
});
