import type { LucideIcon } from 'lucide-react-native';
import { Keyboard, StyleSheet } from 'react-native';

import { Field, wellStyles, type FieldProps } from './Field.tsx';
import { Icon } from './Icon.tsx';
import { Tappable } from './Tappable.tsx';
import { Text } from './Text.tsx';

type PickerFieldProps = FieldProps & {
  text: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
};

/** A field whose value is chosen elsewhere, in a picker or a sheet. */
export const PickerField = ({
  label,
  error,
  text,
  placeholder,
  icon,
  onPress,
}: PickerFieldProps) => (
  <Field label={label} error={error}>
    <Tappable
      aria-label={`${label}, ${text ?? placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[wellStyles.well, !!error && wellStyles.invalid]}
    >
      <Text
        variant="row"
        weight="regular"
        colour={text ? 'ink' : 'placeholder'}
        style={styles.text}
      >
        {text ?? placeholder}
      </Text>
      {icon && <Icon icon={icon} colour="quietIcon" size={18} />}
    </Tappable>
  </Field>
);

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: 4 },
});
