import { StyleSheet, View } from 'react-native';

import { colours, sizes } from '../theme.ts';
import type { Choice } from './Chips.tsx';
import { Tappable } from './Tappable.tsx';
import { Text } from './Text.tsx';

type SegmentsProps<Value> = {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Switches between two or three views. */
export const Segments = <Value extends string>({
  choices,
  value,
  onChange,
}: SegmentsProps<Value>) => (
  <View role="tablist" style={styles.track}>
    {choices.map(choice => {
      const selected = choice.value === value;
      return (
        <Tappable
          key={choice.value}
          role="tab"
          aria-selected={selected}
          onPress={() => onChange(choice.value)}
          style={[styles.segment, selected && styles.selected]}
        >
          <Text
            weight={selected ? 'semibold' : 'medium'}
            colour={selected ? 'ink' : 'secondary'}
            numberOfLines={1}
          >
            {choice.label}
          </Text>
        </Tappable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: sizes.radius, backgroundColor: colours.field },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 72,
    minHeight: sizes.touch,
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    borderWidth: 3,
    borderColor: colours.field,
  },
  selected: { backgroundColor: colours.white },
});
