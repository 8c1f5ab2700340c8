import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, type Swatch } from '../theme.ts';
import { ICON_STROKE } from './Icon.tsx';
import { Text } from './Text.tsx';

type BadgeProps = { swatch: Swatch; size?: number };

const Disc = ({ swatch, size, children }: Required<BadgeProps> & { children: ReactNode }) => (
  <View
    aria-hidden
    style={[
      styles.disc,
      { width: size, height: size, borderRadius: size / 2, backgroundColor: swatch.tint },
    ]}
  >
    {children}
  </View>
);

export const IconBadge = ({
  icon: Glyph,
  swatch,
  size = sizes.touch,
}: BadgeProps & { icon: LucideIcon }) => (
  <Disc swatch={swatch} size={size}>
    <Glyph color={swatch.text} size={size / 2} strokeWidth={ICON_STROKE} />
  </Disc>
);

export const LetterBadge = ({
  letters,
  swatch,
  size = sizes.touch,
}: BadgeProps & { letters: string }) => (
  <Disc swatch={swatch} size={size}>
    <Text
      weight="semibold"
      allowFontScaling={false}
      style={{ color: swatch.text, fontSize: Math.max(11, size * 0.4), lineHeight: size * 0.6 }}
    >
      {letters}
    </Text>
  </Disc>
);

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
