import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colours, fonts, typeStyles, type ColourName } from '../theme.ts';

export const MAX_TEXT_SCALE = 2;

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
    maxFontSizeMultiplier={MAX_TEXT_SCALE}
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
