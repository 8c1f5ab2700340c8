import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { colours, MOTION_MS, sizes } from '../theme.ts';
import { Tappable } from './Tappable.tsx';

const KNOB_TRAVEL = 20;

type ToggleProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** A switch. The label is spoken, not shown: put it in a `Row` that shows one. */
export const Toggle = ({ label, value, onChange, disabled }: ToggleProps) => {
  const toValue = value ? KNOB_TRAVEL : 0;
  const [left] = useState(() => new Animated.Value(toValue));
  useEffect(() => {
    const slide = Animated.timing(left, { toValue, duration: MOTION_MS, useNativeDriver: false });
    slide.start();
    return slide.stop;
  }, [left, toValue]);

  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.on]}>
        <Animated.View style={[styles.knob, { left }]} />
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  target: { height: sizes.touch, justifyContent: 'center' },
  track: { width: 48, height: 28, borderRadius: 14, padding: 3, backgroundColor: colours.handle },
  on: { backgroundColor: colours.accentFill },
  knob: { width: 22, height: 22, borderRadius: 11, backgroundColor: colours.white },
});
