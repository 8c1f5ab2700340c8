import { useRef, useState } from 'react';

import { showFailure } from './useWrite.ts';

type Action<Args extends unknown[]> = { run: (...args: Args) => Promise<void>; busy: boolean };

/** Work behind a button: presses while it runs are ignored, and a failure becomes a toast. */
export const useAction = <Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> => {
  const [busy, setBusy] = useState(false);
  // Quick taps can all land before the render that disables the button.
  const running = useRef(false);

  const run = async (...args: Args): Promise<void> => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await work(...args).catch(showFailure);
    running.current = false;
    setBusy(false);
  };
  return { run, busy };
};
