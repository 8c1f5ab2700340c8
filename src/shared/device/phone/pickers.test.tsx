import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createFakeClock } from '../../../../dev/standIns/clock.ts';
import { createFakeDevice } from '../../../../dev/standIns/device.ts';
import { native } from '../../../../tests/support/nativeModules.ts';
import { Sheet } from '../../ui/Sheet.tsx';
import { SheetHost } from '../../ui/SheetHost.tsx';
import { ServicesContext } from '../ServicesContext.ts';
import { DialogPicker } from './DialogPicker.ts';
import { pickerScale } from './pickerScale.ts';
import { SheetPicker } from './SheetPicker.tsx';

const onPick = jest.fn();
const onDismiss = jest.fn();

/** Opens the picker from inside another sheet, on a phone 13 hours ahead of UTC. */
const open = (Picker, props) => {
  const device = createFakeDevice({
    serverUrl: 'https://twinporch.example',
    clock: createFakeClock(0),
    locale: { timeZone: 'Pacific/Auckland', uses24HourClock: true, firstWeekday: 1 },
  });
  const draw = () => (
    <ServicesContext value={device}>
      <GestureHandlerRootView>
        <SheetHost>
          <Sheet title="Log dose" onClose={() => {}}>
            <Picker
              title="Given"
              doneLabel="Done"
              onPick={onPick}
              onDismiss={onDismiss}
              {...props}
            />
          </Sheet>
        </SheetHost>
      </GestureHandlerRootView>
    </ServicesContext>
  );
  render(draw());
  return { device, redraw: () => screen.rerender(draw()) };
};

const describeOn = (platform, tests) => {
  if (Platform.OS === platform) describe(`on ${platform}`, () => void tests());
};

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'a date comes back unchanged on a phone in %s',
  zone => {
    const { toDate, fromDate } = pickerScale('date', zone);

    expect(fromDate(toDate('2027-09-05'))).toBe('2027-09-05');
  },
);

test.each(['00:00', '02:30', '23:59'])('the time %s comes back unchanged', time => {
  const { toDate, fromDate } = pickerScale('time', 'America/New_York');

  expect(fromDate(toDate(time))).toBe(time);
});

describeOn('ios', () => {
  const systemPicker = () => screen.UNSAFE_getByType('RNDateTimePicker');
  const turnTo = instant =>
    fireEvent(systemPicker(), 'change', { nativeEvent: { timestamp: Date.parse(instant) } });

  test('the calendar opens on the field’s day', () => {
    open(SheetPicker, { mode: 'date', value: '2027-01-08' });

    expect(systemPicker().props).toMatchObject({
      date: Date.parse('2027-01-08T12:00+13:00'),
      timeZoneName: 'Pacific/Auckland',
    });
  });

  test('only Done picks what the wheels were turned to', () => {
    open(SheetPicker, { mode: 'time', value: '08:00' });
    turnTo('2000-01-01T17:00Z');
    turnTo('2000-01-01T17:30Z');

    fireEvent.press(screen.getByText('Done'));

    expect(onPick.mock.calls).toEqual([['17:30']]);
  });

  test('the sheet underneath is hidden from screen readers', () => {
    open(SheetPicker, { mode: 'time', value: '08:00' });

    expect(screen.getAllByRole('heading')).toEqual([screen.getByText('Given')]);
  });
});

describeOn('android', () => {
  const { RNCDatePicker: dateDialog, RNCTimePicker: timeDialog } = native;

  beforeEach(() => {
    timeDialog.open.mockReturnValue(new Promise(() => {}));
  });

  test('the day chosen in the dialog is picked', async () => {
    const timestamp = Date.parse('2027-01-15T12:00+13:00');
    dateDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });

    open(DialogPicker, { mode: 'date', value: '2027-01-08' });

    await waitFor(() => expect(onPick).toHaveBeenCalledWith('2027-01-15'));
  });

  test('the dialog opens on the field’s time, in the phone’s clock style', () => {
    open(DialogPicker, { mode: 'time', value: '17:30' });

    expect(timeDialog.open.mock.lastCall[0]).toMatchObject({
      value: Date.parse('2000-01-01T17:30Z'),
      timeZoneName: 'GMT',
      is24Hour: true,
    });
  });

  test('a render does not reopen the dialog', () => {
    open(DialogPicker, { mode: 'time', value: '08:00' }).redraw();

    expect(timeDialog.open).toHaveBeenCalledTimes(1);
  });

  test('a cancelled dialog is dismissed', async () => {
    timeDialog.open.mockResolvedValueOnce({ action: 'dismissedAction' });

    open(DialogPicker, { mode: 'time', value: '08:00' });

    await waitFor(() => expect(onDismiss).toHaveBeenCalled());
  });

  test('an optional field can be cleared', async () => {
    const clear = { label: 'Clear', onPress: jest.fn() };
    dateDialog.open.mockResolvedValueOnce({ action: 'neutralButtonAction' });

    open(DialogPicker, { mode: 'date', value: '2027-01-08', clear });

    await waitFor(() => expect(clear.onPress).toHaveBeenCalled());
  });

  test('leaving the app closes the dialog, which would stay above the lock', () => {
    const { device } = open(DialogPicker, { mode: 'time', value: '08:00' });

    device.setAppState('background');

    expect(timeDialog.dismiss).toHaveBeenCalled();
  });
});
