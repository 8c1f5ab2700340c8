import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { MomentPickerProps } from '../services.ts';
import { useServices } from '../ServicesContext.ts';
import { useLocale } from '../useLocale.ts';
import { pickerScale } from './pickerScale.ts';

/** Android's date or time dialog. The library's own component would reopen it on each render. */
export const DialogPicker = ({
  mode,
  value,
  onPick,
  onDismiss,
  clear,
}: MomentPickerProps): null => {
  const { appState } = useServices();
  const { timeZone, uses24HourClock } = useLocale();
  const scale = pickerScale(mode, timeZone);

  const pick = useEffectEvent((date: Date) => onPick(scale.fromDate(date)));
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: scale.toDate(value),
      timeZoneName: scale.zone,
      is24Hour: uses24HourClock,
      neutralButton: clear && { label: clear.label },
      onValueChange: (_, date) => pick(date),
      onNeutralButtonPress: clear?.onPress,
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    // Android refuses this once the app is out of sight. It is tried again on the way back.
    const close = (): void => void DateTimePickerAndroid.dismiss(mode).catch(() => {});
    open();
    // A dialog is a window of its own, which would stay above the lock.
    const stopWatching = appState.onChange(close);
    return () => {
      stopWatching();
      close();
    };
  }, [appState, mode]);

  return null;
};
