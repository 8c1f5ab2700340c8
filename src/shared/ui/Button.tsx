import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colours, gradients, sizes, type ColourName } from '../theme.ts';
import { Gradient } from './Gradient.tsx';
import { Icon } from './Icon.tsx';
import { Tappable } from './Tappable.tsx';
import { Text } from './Text.tsx';

const LOOKS = {
  main: { ground: 'accentFill', ink: 'white' },
  accent: { ground: 'accentTint', ink: 'accent' },
  quiet: { ground: 'field', ink: 'ink' },
  warning: { ground: 'warningTint', ink: 'warning' },
  danger: { ground: 'errorTint', ink: 'error' },
  link: { ground: 'clear', ink: 'accent' },
  onTint: { ground: 'white', ink: 'accent' },
  onGradient: { ground: 'white', ink: 'ink' },
  quietOnGradient: { ground: 'faintInk', ink: 'white' },
  linkOnGradient: { ground: 'clear', ink: 'white' },
} as const satisfies Record<string, { ground: ColourName; ink: ColourName }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  small?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  look = 'main',
  icon,
  small,
  busy,
  disabled,
  spokenLabel,
  style,
}: ButtonProps) => {
  const { ground, ink } = LOOKS[look];
  return (
    <Tappable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.pill, small && styles.small, { backgroundColor: colours[ground] }, style]}
    >
      {look === 'main' && <Gradient stops={gradients.button} />}
      {busy && <ActivityIndicator aria-hidden color={colours[ink]} />}
      {icon && !busy && <Icon icon={icon} colour={ink} size={small ? 18 : 20} />}
      <Text
        variant={small ? 'body' : 'row'}
        weight="semibold"
        colour={ink}
        centred
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.control,
    borderRadius: sizes.control / 2,
    paddingHorizontal: 16,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    overflow: 'hidden',
  },
  small: { minHeight: sizes.touch, gap: 6 },
  label: { flexShrink: 1 },
});
