import { dateField, timeField } from '@twinporch/domain';
import { useState } from 'react';

import type { MomentPickerProps } from '../../src/shared/device/services.ts';
import { Button } from '../../src/shared/ui/Button.tsx';
import { Sheet } from '../../src/shared/ui/Sheet.tsx';
import { TextField } from '../../src/shared/ui/TextField.tsx';

const FORMS = {
  date: { label: 'Date as YYYY-MM-DD', field: dateField },
  time: { label: 'Time as HH:MM, on a 24-hour clock', field: timeField },
};

const MomentInput = ({ mode, value, doneLabel, onPick, clear }: MomentPickerProps) => {
  const [text, setText] = useState(value);
  const [error, setError] = useState<string>();
  const pick = (): void => {
    const result = FORMS[mode].field.safeParse(text.trim().padStart(5, '0'));
    if (result.success) onPick(result.data);
    else setError(result.error.issues[0]?.message);
  };

  return (
    <>
      <TextField
        label={FORMS[mode].label}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={pick}
      />
      <Button label={doneLabel} onPress={pick} />
      {clear && <Button look="quiet" {...clear} />}
    </>
  );
};

/** Stands in for the system's date and time pickers, where there are none. */
export const TypedMomentPicker = (props: MomentPickerProps) => (
  <Sheet title={props.title} onClose={props.onDismiss}>
    <MomentInput {...props} />
  </Sheet>
);
