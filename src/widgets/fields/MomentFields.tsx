import type { PlainDate, WallTime } from '@twinporch/domain';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../features/time/useNow.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { useServices } from '../../shared/device/ServicesContext.ts';
import type { FieldProps } from '../../shared/ui/Field.tsx';
import { PickerField } from '../../shared/ui/PickerField.tsx';

type MomentFieldProps<Value> = FieldProps & {
  value: Value | null;
  onChange: (value: Value) => void;
  /** Makes the field optional: its picker offers "Clear". */
  onClear?: () => void;
  placeholder?: string;
};

type ModeProps = { mode: 'date' | 'time'; text: string | null; whenEmpty: string };

const MomentField = ({
  mode,
  value,
  whenEmpty,
  onChange,
  onClear,
  placeholder,
  ...field
}: MomentFieldProps<string> & ModeProps) => {
  const { t } = useTranslation();
  const { MomentPicker } = useServices();
  const [picking, setPicking] = useState(false);

  const pick = (picked: string): void => {
    setPicking(false);
    onChange(picked);
  };
  const clear = (): void => {
    setPicking(false);
    onClear?.();
  };

  return (
    <>
      <PickerField
        {...field}
        placeholder={placeholder ?? t(onClear ? 'optional' : 'choose')}
        icon={mode === 'date' ? CalendarIcon : Clock}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <MomentPicker
          mode={mode}
          title={field.label}
          doneLabel={t('done')}
          value={value ?? whenEmpty}
          onPick={pick}
          onDismiss={() => setPicking(false)}
          clear={onClear && { label: t('clear'), onPress: clear }}
        />
      )}
    </>
  );
};

export const DateField = (props: MomentFieldProps<PlainDate>) => {
  const format = useTimeFormat();
  const today = useToday();
  return (
    <MomentField
      {...props}
      mode="date"
      text={props.value && format.date(props.value)}
      whenEmpty={today}
    />
  );
};

export const TimeField = (props: MomentFieldProps<WallTime>) => {
  const format = useTimeFormat();
  return (
    <MomentField
      {...props}
      mode="time"
      text={props.value && format.wallTime(props.value)}
      whenEmpty="08:00"
    />
  );
};
