import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { CheckChips, RadioChips, type Choice } from '../../shared/ui/Chips.tsx';
import { Field } from '../../shared/ui/Field.tsx';
import { TextField, type TextFieldProps } from '../../shared/ui/TextField.tsx';
import { DateField, TimeField } from './MomentFields.tsx';

/** Ties a field to one value of a form, and shows that value's error. */
type Bound<Values extends FieldValues> = {
  control: Control<Values, unknown, unknown>;
  name: Path<Values>;
  label: string;
};

type ChoicesProps = { choices: readonly Choice<string | number | null>[] };

export const FormText = <Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & TextFieldProps) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      inputRef={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
};

export const FormDate = <Values extends FieldValues>({
  control,
  name,
  optional,
  ...props
}: Bound<Values> & { optional?: boolean; placeholder?: string }) => {
  const { field, fieldState } = useController({ control, name });
  const onClear = optional ? () => field.onChange(null) : undefined;
  return (
    <DateField
      {...props}
      value={field.value}
      onChange={field.onChange}
      onClear={onClear}
      error={fieldState.error?.message}
    />
  );
};

export const FormTime = <Values extends FieldValues>({ control, name, label }: Bound<Values>) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <TimeField
      label={label}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
};

export const FormRadioChips = <Values extends FieldValues>({
  label,
  choices,
  ...bound
}: Bound<Values> & ChoicesProps) => {
  const { field, fieldState } = useController(bound);
  return (
    <Field label={label} error={fieldState.error?.message}>
      <RadioChips choices={choices} value={field.value} onChange={field.onChange} />
    </Field>
  );
};

export const FormCheckChips = <Values extends FieldValues>({
  label,
  choices,
  ...bound
}: Bound<Values> & ChoicesProps) => {
  const { field, fieldState } = useController(bound);
  return (
    <Field label={label} error={fieldState.error?.message}>
      <CheckChips choices={choices} value={field.value} onChange={field.onChange} />
    </Field>
  );
};
