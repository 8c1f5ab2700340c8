import type { PushMessage } from '@twinporch/domain';

import type { PushPermission, PushService } from '../../src/shared/device/push.ts';
import { createSignal } from './signal.ts';

export type FakePush = PushService & {
  /** As the system's settings have it. */
  setting: PushPermission;
  /** What the person answers when the system asks. */
  answer: 'granted' | 'denied';
  shown: PushMessage[];
  tap: (message: PushMessage) => void;
};

export const createFakePush = (): FakePush => {
  const taps = createSignal<PushMessage>();
  const token = `fake-${Math.random().toString(36).slice(2)}`;
  const push: FakePush = {
    setting: 'unasked',
    answer: 'granted',
    shown: [],
    tap: taps.emit,
    permission: async () => push.setting,
    register: async () => {
      if (push.setting === 'unasked') push.setting = push.answer;
      return push.setting === 'granted' ? token : null;
    },
    show: async message => void push.shown.push(message),
    onReceive: taps.subscribe,
  };
  return push;
};
