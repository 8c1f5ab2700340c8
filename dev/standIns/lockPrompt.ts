import type {
  Biometry,
  LockPrompt,
  PromptAnswer,
  Proof,
} from '../../src/shared/device/lockPrompt.ts';

export type FakeLockPrompt = LockPrompt & {
  enrolled: Biometry | null;
  /** How each prompt ends. With null it stays open until `finish` is called. */
  answer: PromptAnswer | null;
  finish: (answer: PromptAnswer) => void;
  /** What each prompt so far asked for. */
  asked: Proof[];
};

export const createFakeLockPrompt = (openSettings: () => void): FakeLockPrompt => {
  const openPrompts: ((answer: PromptAnswer) => void)[] = [];
  const prompt: FakeLockPrompt = {
    enrolled: 'faceId',
    answer: 'passed',
    finish: answer => openPrompts.shift()?.(answer),
    asked: [],
    biometry: async () => prompt.enrolled,
    ask: async (_, proof) => {
      prompt.asked.push(proof);
      return prompt.answer ?? new Promise(resolve => openPrompts.push(resolve));
    },
    openSettings,
  };
  return prompt;
};
