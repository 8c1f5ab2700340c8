import { MINUTE } from '@twinporch/domain';
import { AppState } from 'react-native';

import type { Clock } from './services.ts';

export const systemClock: Clock = {
  now: Date.now,
  onTick: listener => {
    let timer: ReturnType<typeof setTimeout>;
    const awaitNextMinute = (): void => {
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    };
    const tick = (): void => {
      listener();
      awaitNextMinute();
    };
    awaitNextMinute();
    // Timers stand still while the app is in the background.
    const appState = AppState.addEventListener('change', tick);

    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  },
};
