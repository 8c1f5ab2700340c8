import { codeAfterTyping, SIGN_IN_CODE_DIGITS } from '@twinporch/domain';
import { StyleSheet, TextInput, View } from 'react-native';

import { colours } from '../../shared/theme.ts';
import { Field, wellStyles, type FieldProps } from '../../shared/ui/Field.tsx';
import { Text } from '../../shared/ui/Text.tsx';

type CodeCirclesProps = FieldProps & { code: string; onChange: (code: string) => void };

/** A circle a digit, under one real input, so that paste and autofill work. */
export const CodeCircles = ({ label, error, code, onChange }: CodeCirclesProps) => (
  <Field label={label} error={error}>
    <View>
      <View aria-hidden style={styles.circles}>
        {Array.from({ length: SIGN_IN_CODE_DIGITS }, (_, place) => (
          <View
            key={place}
            style={[
              wellStyles.well,
              styles.circle,
              place === code.length && wellStyles.focused,
              !!error && wellStyles.invalid,
            ]}
          >
            <Text variant="header" maxFontSizeMultiplier={1.4}>
              {code[place]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        selectionColor={colours.clear}
        value={code}
        onChangeText={typed => onChange(codeAfterTyping(code, typed))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  </Field>
);

const styles = StyleSheet.create({
  circles: { flexDirection: 'row', justifyContent: 'space-between', gap: 6 },
  circle: {
    flex: 1,
    maxWidth: 54,
    minHeight: 0,
    aspectRatio: 1,
    borderRadius: 27,
    paddingHorizontal: 0,
    justifyContent: 'center',
  },
  // iOS passes touches through a view that is wholly transparent.
  input: { opacity: 0.02, color: colours.clear, outlineStyle: 'solid', outlineWidth: 0 },
});
