import { useEffect, useState } from 'react';

import { readJson, writeJson } from '../../shared/device/json.ts';
import { useServices } from '../../shared/device/ServicesContext.ts';
import { selectFamilyId, selectMembers } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';
import { selectCustodyBlocks } from './selectors.ts';

const STEPS = ['invite', 'schedule'] as const;

type Step = (typeof STEPS)[number];

type NextSteps = { steps: Step[]; skip: (step: Step) => Promise<void> };

/** What a new family has yet to set up. The phone remembers the steps that were skipped. */
export const useNextSteps = (): NextSteps => {
  const { settings } = useServices().storage;
  const key = `skippedSteps/${useSelect(selectFamilyId)}`;
  const isDone: Record<Step, boolean> = {
    invite: useSelect(selectMembers).length > 1,
    schedule: useSelect(selectCustodyBlocks).length > 0,
  };

  // Until the disk answers, all count as skipped, so that none shows and then goes.
  const [skipped, setSkipped] = useState<readonly Step[]>(STEPS);
  useEffect(() => {
    readJson<Step[]>(settings, key).then(saved => setSkipped(saved ?? []));
  }, [settings, key]);

  return {
    steps: STEPS.filter(step => !isDone[step] && !skipped.includes(step)),
    skip: step => {
      setSkipped([...skipped, step]);
      return writeJson(settings, { [key]: [...skipped, step] });
    },
  };
};
