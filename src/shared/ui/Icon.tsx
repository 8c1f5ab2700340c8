import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colours, type ColourName } from '../theme.ts';

export const ICON_STROKE = 1.75;

type GlyphProps = { icon: LucideIcon; colour?: ColourName; size?: number };

export const Icon = ({ icon: Glyph, colour = 'ink', size = 20 }: GlyphProps) => (
  <View aria-hidden>
    <Glyph color={colours[colour]} size={size} strokeWidth={ICON_STROKE} />
  </View>
);
