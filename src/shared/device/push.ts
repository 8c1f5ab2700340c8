import type { PushMessage } from '@twinporch/domain';

import type { Subscribe } from './services.ts';

export type PushPermission = 'granted' | 'denied' | 'unasked';

/** The phone's side of push. Messages come over `/live`, and the app passes them to `show`. */
export type PushService = {
  /** Never prompts. Android cannot tell 'unasked' from 'denied', and says 'denied'. */
  permission: () => Promise<PushPermission>;
  /** Asks for the system's permission. Gives this phone's token, or null when it is denied. */
  register: () => Promise<string | null>;
  show: (message: PushMessage) => Promise<void>;
  /** Takes the app's notifications off the screen. */
  dismissAll: () => Promise<void>;
  /** A notification that the person tapped, the one that launched the app included. */
  onReceive: Subscribe<PushMessage>;
};
