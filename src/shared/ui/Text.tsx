import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colours, fonts, typeStyles, type ColourName } from '../theme.ts';

export const MAX_TEXT_SCALE = 2;
const MAX_COMPACT_SCALE = 1.25;

const MaxScaleContext = createContext(MAX_TEXT_SCALE);

/** Text in here grows less with the phone's text size, so that a header leaves room for content. */
export const Compact = ({ children }: { children: ReactNode }) => (
  <MaxScaleContext value={MAX_COMPACT_SCALE}>{children}</MaxScaleContext>
);

type TextProps = NativeTextProps & {
  variant?: keyof typeof typeStyles;
  colour?: ColourName;
  weight?: keyof typeof fonts;
  centred?: boolean;
};

export const Text = ({
  variant = 'body',
  colour = 'ink',
  weight,
  centred,
  style,
  ...props
}: TextProps) => (
  <NativeText
    maxFontSizeMultiplier={useContext(MaxScaleContext)}
    style={[
      typeStyles[variant],
      { color: colours[colour] },
      weight && { fontFamily: fonts[weight] },
      centred && { textAlign: 'center' },
      style,
    ]}
    {...props}
  />
);
