import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { colours } from '../../theme.ts';
import { Button } from '../../ui/Button.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import type { MomentPickerProps } from '../services.ts';
import { useLocale } from '../useLocale.ts';
import { pickerScale } from './pickerScale.ts';

const Choice = ({ mode, value, doneLabel, onPick, clear }: MomentPickerProps) => {
  const scale = pickerScale(mode, useLocale().timeZone);
  const [chosen, setChosen] = useState(() => scale.toDate(value));
  return (
    <>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={chosen}
        timeZoneName={scale.zone}
        accentColor={colours.accentFill}
        onValueChange={(_, date) => setChosen(date)}
        style={styles.picker}
      />
      <Button label={doneLabel} onPress={() => onPick(scale.fromDate(chosen))} />
      {clear && <Button look="quiet" {...clear} />}
    </>
  );
};

/** The calendar or time wheels of iOS, in a sheet. */
export const SheetPicker = (props: MomentPickerProps) => (
  <Sheet title={props.title} onClose={props.onDismiss} dragsByGripOnly>
    <Choice {...props} />
  </Sheet>
);

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
