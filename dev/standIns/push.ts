import type { PushMessage } from '@twinporch/domain';

import type { PushPermission, PushService } from '../../src/shared/device/push.ts';

export type FakePush = PushService & {
  /** As the system's settings have it. */
  setting: PushPermission;
  /** What the person answers when the system asks. */
  answer: 'granted' | 'denied';
  shown: PushMessage[];
  /** With no app running, the tap waits for the next launch. */
  tap: (message: PushMessage) => void;
};

export const createFakePush = (): FakePush => {
  const heldTaps: PushMessage[] = [];
  const hold = (message: PushMessage): void => void heldTaps.push(message);
  let onTap = hold;
  const token = `fake-${Math.random().toString(36).slice(2)}`;
  const push: FakePush = {
    setting: 'unasked',
    answer: 'granted',
    shown: [],
    tap: message => onTap(message),
    permission: async () => push.setting,
    register: async () => {
      if (push.setting === 'unasked') push.setting = push.answer;
      return push.setting === 'granted' ? token : null;
    },
    show: async message => void push.shown.push(message),
    dismissAll: async () => void push.shown.splice(0),
    onReceive: listener => {
      onTap = listener;
      heldTaps.splice(0).forEach(listener);
      return () => {
        onTap = hold;
      };
    },
  };
  return push;
};
