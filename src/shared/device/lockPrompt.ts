export type Biometry = 'faceId' | 'touchId' | 'face' | 'fingerprint';

/** What the prompt asks for first. A failed biometric check falls back to the passcode. */
export type Proof = 'biometry' | 'passcode';

/** A cancelled prompt has 'failed'. A phone with 'noPasscode' cannot prompt at all. */
export type PromptAnswer = 'passed' | 'failed' | 'noPasscode';

/** The system's check that the phone is in its owner's hands. */
export type LockPrompt = {
  /** Null when nothing is enrolled. */
  biometry: () => Promise<Biometry | null>;
  /** Never rejects, but may never answer if the app is left just as the prompt opens. */
  ask: (reason: string, proof: Proof) => Promise<PromptAnswer>;
  /** Opens the system's settings, as near to biometrics as it lets an app. */
  openSettings: () => void;
};
