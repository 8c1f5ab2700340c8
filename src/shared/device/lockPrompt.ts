export type Biometry = 'faceId' | 'touchId' | 'face' | 'fingerprint';

/** The system's biometric prompt, with the device passcode as its fallback. */
export type LockPrompt = {
  /** Null when nothing is enrolled. */
  biometry: () => Promise<Biometry | null>;
  /** True only when the person passed the prompt. */
  ask: (reason: string) => Promise<boolean>;
};
