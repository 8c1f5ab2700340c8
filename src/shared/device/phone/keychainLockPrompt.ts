import { Linking, Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Biometry, LockPrompt, PromptAnswer, Proof } from '../lockPrompt.ts';

const SERVICE = 'app.twinporch.lock';

const BIOMETRIES: Record<BIOMETRY_TYPE, Biometry> = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'face',
  [BIOMETRY_TYPE.OPTIC_ID]: 'face',
};

const GUARDS: Record<Proof, ACCESS_CONTROL> = {
  biometry: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  passcode: ACCESS_CONTROL.DEVICE_PASSCODE,
};

/**
 * The system drops or spoils a guarded item when the passcode is removed, so each prompt gets a new
 * one. iOS prompts at the read. Android prompts at the write, and that pass covers the read.
 */
const readGuardedItem = async (reason: string, proof: Proof): Promise<PromptAnswer> => {
  if (!(await isPasscodeAuthAvailable())) return 'noPasscode';

  const item = {
    service: SERVICE,
    accessControl: GUARDS[proof],
    authenticationPrompt: { title: reason },
  };
  await resetGenericPassword({ service: SERVICE });
  await setGenericPassword('lock', 'no secret', {
    ...item,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Left to choose, Android may take a storage that asks for nothing.
    storage: STORAGE_TYPE.AES_GCM,
  });
  // A missing item reads as false, without any prompt.
  return (await getGenericPassword(item)) ? 'passed' : 'failed';
};

export const keychainLockPrompt: LockPrompt = {
  biometry: async () => {
    const type = await getSupportedBiometryType();
    return type ? BIOMETRIES[type] : null;
  },
  ask: (reason, proof) => readGuardedItem(reason, proof).catch(() => 'failed'),
  openSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.SECURITY_SETTINGS')
      : Linking.openSettings(),
};
