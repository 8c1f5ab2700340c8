import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createFakeDevice, plantSession } from '../../dev/standIns/device.ts';
import { useSync } from '../../src/features/sync/useSync.ts';
import { launchStoreOn } from './phoneStore.ts';

/** The app without its screens: the store, the queue, the socket and the timed retries. */
export const runPhone = async (server, member, interference = (_, send) => send()) => {
  const { listeningOrigin: serverUrl, services } = server;
  const deviceWith = disk => createFakeDevice({ serverUrl, clock: services.clock, disk });

  const launch = async disk => {
    const device = deviceWith(disk);
    device.network.interfere(/./, interference);
    const store = await launchStoreOn(device);
    const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
    const { unmount } = renderHook(useSync, { wrapper });
    return { ...store, disk, network: device.network, unmount };
  };

  const firstDisk = {};
  const account = (await member.get('/me')).body;
  await plantSession(deviceWith(firstDisk), { token: member.token, ...account });
  const phone = {
    ...(await launch(firstDisk)),
    /** What the killed app still had under way reaches neither the network nor the new app's disk. */
    killAndRelaunch: async () => {
      const disk = { ...phone.disk };
      phone.unmount();
      phone.network.setAirplaneMode(true);
      Object.assign(phone, await launch(disk));
    },
  };
  return phone;
};
