import { DAY, historyKey, monthOf, newestFirst, RECENT_DOSE_DAYS, toIso } from '@twinporch/domain';
import type { Dose } from '@twinporch/domain';
import { useEffect, useMemo, useState } from 'react';

import type { HistoryScope } from '../api/doses.ts';
import { useSelect, useStoreDispatch } from '../store/hooks.ts';
import { correctedNow } from '../sync/clockLag.ts';
import { BEFORE_FIRST_DOSE, isInScope, loadOlderDoses, selectCompleteFrom } from './history.ts';
import { isOnlyOnThisPhone, selectDoses } from './selectors.ts';

export type DoseHistory = {
  /** Newest first, with none missing between them. */
  doses: Dose[];
  /** What lies before them. */
  earlier: 'none' | 'unread' | 'loading' | 'failed';
  loadEarlier: () => void;
};

type Reading = { from: string; earlier: Exclude<DoseHistory['earlier'], 'none'> };

/** With fewer doses than fill a screen, nobody can scroll to ask for more. */
const SCREENFUL = 10;

export const useDoseHistory = ({ childId, medicationId }: HistoryScope): DoseHistory => {
  const dispatch = useStoreDispatch();
  const allDoses = useSelect(selectDoses);
  const scope = useMemo(() => ({ childId, medicationId }), [childId, medicationId]);
  const completeFrom = useSelect(state => historyKey(selectCompleteFrom(state, scope)));
  const [recentMonth] = useState(() =>
    monthOf(toIso(dispatch(correctedNow()) - RECENT_DOSE_DAYS * DAY)),
  );
  const [readings, setReadings] = useState<Record<string, Reading>>({});

  const scopeId = medicationId ?? childId;
  const reading = readings[scopeId];
  const readFrom = reading?.from ?? recentMonth;
  const from = readFrom > completeFrom ? readFrom : completeFrom;

  const doses = useMemo(() => {
    const isShown = (dose: Dose): boolean => historyKey(dose) >= from || isOnlyOnThisPhone(dose);
    return newestFirst(allDoses.filter(dose => isInScope(dose, scope) && isShown(dose)));
  }, [allDoses, scope, from]);

  const atFirst = doses.length < SCREENFUL ? 'loading' : 'unread';
  const earlier = from === historyKey(BEFORE_FIRST_DOSE) ? 'none' : (reading?.earlier ?? atFirst);

  useEffect(() => {
    if (earlier !== 'loading') return;
    const finish = (result: Reading): void => setReadings(all => ({ ...all, [scopeId]: result }));
    dispatch(loadOlderDoses(scope, from)).then(
      reached => finish({ from: reached, earlier: 'unread' }),
      () => finish({ from, earlier: 'failed' }),
    );
  }, [dispatch, earlier, from, scope, scopeId]);

  return {
    doses,
    earlier,
    loadEarlier: () => setReadings(all => ({ ...all, [scopeId]: { from, earlier: 'loading' } })),
  };
};
