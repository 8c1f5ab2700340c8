import { t } from 'i18next';

import type { PromptAnswer, Proof } from '../../shared/device/lockPrompt.ts';
import type { Thunk } from '../store/store.ts';
import { promptAnswered, promptOpened, promptStuck } from './lockSlice.ts';

/** Opens the system's prompt. Passing it unlocks the app, whatever it was opened for. */
export const askOwner =
  (
    purpose: 'unlock' | 'turnOn' | 'turnOff',
    proof: Proof = 'biometry',
  ): Thunk<Promise<PromptAnswer>> =>
  async (dispatch, getState, { clock, lockPrompt }) => {
    // A second prompt would only wait behind the first.
    if (getState().lock.asking) {
      dispatch(promptStuck());
      return 'failed';
    }
    dispatch(promptOpened());
    const answer = await lockPrompt.ask(t(`prompt.${purpose}`, { ns: 'lock' }), proof);
    dispatch(promptAnswered({ answer, at: clock.now() }));
    return answer;
  };
