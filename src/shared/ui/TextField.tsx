import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colours, fonts } from '../theme.ts';
import { Field, wellStyles, type FieldProps } from './Field.tsx';
import { InSheetContext } from './Sheet.tsx';
import { MAX_TEXT_SCALE, Text } from './Text.tsx';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
    /** Shown after the text, such as a unit. */
    suffix?: string;
    inputRef?: (input: { focus: () => void } | null | undefined) => void;
  };

export const TextField = ({ label, error, suffix, inputRef, ...props }: TextFieldProps) => {
  const [focused, setFocused] = useState(false);
  // A sheet moves out of the keyboard's way only for its own kind of input.
  const Input = useContext(InSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <Field label={label} error={error}>
      <View style={[wellStyles.well, focused && wellStyles.focused, !!error && wellStyles.invalid]}>
        <Input
          ref={inputRef}
          aria-label={label}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colours.placeholder}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {suffix ? (
          <Text variant="row" weight="regular" colour="secondary">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colours.ink,
    // The well draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
