import type { Biometry, LockPrompt } from '../../src/shared/device/lockPrompt.ts';

export type FakeLockPrompt = LockPrompt & { enrolled: Biometry | null; passes: boolean };

export const createFakeLockPrompt = (): FakeLockPrompt => {
  const prompt: FakeLockPrompt = {
    enrolled: 'faceId',
    passes: true,
    biometry: async () => prompt.enrolled,
    ask: async () => prompt.passes,
  };
  return prompt;
};
