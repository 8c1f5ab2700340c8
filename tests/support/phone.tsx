import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { createFakeDevice, plantSession } from '../../dev/standIns/device.ts';
import { App } from '../../src/app/App.tsx';
import { NEW_YORK } from './time.ts';

const IN_NEW_YORK = { timeZone: NEW_YORK, uses24HourClock: false, firstWeekday: 7 };
const CONTROLS = /button|tab|radio|checkbox|switch/;

/** A device that has not been switched on yet, signed in if a caller is given. */
export const prepareDevice = async (
  world,
  caller = null,
  { locale = {}, initialUrl = null } = {},
) => {
  const device = createFakeDevice({
    serverUrl: world.server.listeningOrigin,
    clock: world.clock,
    locale: { ...IN_NEW_YORK, ...locale },
    initialUrl,
  });
  if (caller)
    await plantSession(device, { token: caller.token, ...(await caller.get('/me')).body });
  return device;
};

// The testing library sends events to its latest tree alone, so all phones share one tree.
let running = [];
afterEach(() => {
  running = [];
});

const run = devices => {
  const phones = devices.map((device, slot) => (
    <View key={slot} testID={`phone ${slot}`}>
      {device && <App services={device} />}
    </View>
  ));
  (running.length === 0 ? render : screen.rerender)(<View>{phones}</View>);
  running = devices;
};

const textOf = node => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Renders the whole app on a device. The result has the testing library's queries, for this phone. */
export const launchOn = device => {
  const slot = running.length;
  run([...running, device]);
  const view = within(screen.getByTestId(`phone ${slot}`));

  /** Says what the screen reads, in place of the whole element tree. */
  const onTimeout = error => {
    const texts = view.queryAllByText(/./).map(textOf);
    return new Error(`${error.message.split('\n')[0]}\nThe screen reads: ${texts.join(' | ')}`);
  };
  /** Of several controls with the name, presses the last, which is the one on top. */
  const press = async (name: string | RegExp) =>
    fireEvent.press(
      (await view.findAllByRole(CONTROLS, { name, disabled: false }, { onTimeout })).at(-1),
    );
  const type = async (label: string | RegExp, text: string) =>
    fireEvent.changeText((await view.findAllByLabelText(label, {}, { onTimeout })).at(-1), text);

  return {
    ...view,
    device,
    press,
    type,
    findByText: (text: string | RegExp) => view.findByText(text, {}, { onTimeout }),
    untilGone: (text: string | RegExp) =>
      waitFor(() => expect(view.queryAllByText(text).map(textOf)).toEqual([])),
    openTab: (name: string) => press(new RegExp(`^${name}(, tab|$)`)),
    /** Sets a date field to 'YYYY-MM-DD', or a time field to 'HH:mm'. */
    pick: async (label: string, value: string) => {
      await press(new RegExp(`^${label}, `));
      await type(/^(Date|Time) as/, value);
      await press('Done');
    },
    /** Ends the app's process. The device keeps its storage, for `launchOn` to start from. */
    quit: () => run(running.with(slot, null)),
  };
};

export const openPhone = async (world, caller = null, options = {}) =>
  launchOn(await prepareDevice(world, caller, options));
