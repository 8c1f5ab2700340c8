import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colours, sizes } from '../theme.ts';
import { Tappable } from './Tappable.tsx';
import { Text } from './Text.tsx';

export type Choice<Value> = { value: Value; label: string };

type ChipProps = {
  label: string;
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
};

type ChipsProps<Value, Picked> = {
  choices: readonly Choice<Value>[];
  value: Picked;
  onChange: (value: Picked) => void;
  /** One line that scrolls sideways, in place of lines that wrap. */
  oneLine?: boolean;
};

const Chip = ({ label, role, checked, onPress }: ChipProps) => (
  <Tappable role={role} aria-checked={checked} onPress={onPress} style={styles.target}>
    <View style={[styles.pill, checked && styles.checked]}>
      <Text weight="medium" colour={checked ? 'white' : 'ink'} numberOfLines={1}>
        {label}
      </Text>
    </View>
  </Tappable>
);

const Lines = ({ oneLine, children }: { oneLine?: boolean; children: ReactNode }) =>
  oneLine ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  ) : (
    <View style={styles.wrapping}>{children}</View>
  );

export const RadioChips = <Value,>({
  choices,
  value,
  onChange,
  oneLine,
}: ChipsProps<Value, Value>) => (
  <Lines oneLine={oneLine}>
    {choices.map(choice => (
      <Chip
        key={String(choice.value)}
        role="radio"
        label={choice.label}
        checked={choice.value === value}
        onPress={() => onChange(choice.value)}
      />
    ))}
  </Lines>
);

export const CheckChips = <Value,>({
  choices,
  value,
  onChange,
  oneLine,
}: ChipsProps<Value, Value[]>) => {
  // A choice can vanish while it is checked, and would then have no chip to uncheck it by.
  const offered = value.filter(picked => choices.some(choice => choice.value === picked));
  const flip = (flipped: Value): void =>
    onChange(
      offered.includes(flipped)
        ? offered.filter(other => other !== flipped)
        : [...offered, flipped],
    );
  return (
    <Lines oneLine={oneLine}>
      {choices.map(choice => (
        <Chip
          key={String(choice.value)}
          role="checkbox"
          label={choice.label}
          checked={value.includes(choice.value)}
          onPress={() => flip(choice.value)}
        />
      ))}
    </Lines>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, maxWidth: 280, paddingVertical: 3 },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: sizes.radius,
    backgroundColor: colours.field,
  },
  checked: { backgroundColor: colours.accentFill },
  scroller: { flexGrow: 0, marginHorizontal: -sizes.edge },
  line: { gap: 8, paddingHorizontal: sizes.edge },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2 },
});
