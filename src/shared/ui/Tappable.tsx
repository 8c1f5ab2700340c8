import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '../theme.ts';

type TappableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

export const Tappable = ({ style, ...props }: TappableProps) => (
  <Pressable
    role="button"
    style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
