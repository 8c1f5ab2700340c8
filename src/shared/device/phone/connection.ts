import NetInfo from '@react-native-community/netinfo';

import type { Subscribe } from '../services.ts';

export const watchConnection = (): Subscribe<boolean> => {
  // On iOS, NetInfo would otherwise call a Google address every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return listener => {
    // NetInfo also reports on subscribing, and on details such as the signal's strength.
    let wasConnected = true;
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === null || isConnected === wasConnected) return;
      wasConnected = isConnected;
      listener(isConnected);
    });
  };
};
