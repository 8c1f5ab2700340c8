import { postQueuedDose } from '../api/doses.ts';
import { refusalIn, type Refusal } from '../api/failure.ts';
import type { Http } from '../api/http.ts';
import { putTaskStatus } from '../api/tasks.ts';
import type { Thunk } from '../store/store.ts';
import { saveEntry } from './entries.ts';
import type { QueueEntry } from './queueSlice.ts';

/** An expired session and a rate limit say nothing against the entry itself. */
const STATUSES_TO_RETRY = [401, 429];

export const finalRefusalIn = <Details>(error: unknown): Refusal<Details> | null => {
  const refusal = refusalIn<Details>(error);
  return refusal && !STATUSES_TO_RETRY.includes(refusal.status) ? refusal : null;
};

const deliver = async (http: Http, entry: QueueEntry): Promise<QueueEntry> => {
  try {
    if (entry.kind === 'dose') await postQueuedDose(http, entry.dose);
    else await putTaskStatus(http, entry);
    return { ...entry, progress: 'delivered' };
  } catch (error) {
    const refusal = finalRefusalIn(error);
    if (!refusal) throw error;
    return { ...entry, progress: 'refused', reason: refusal.message };
  }
};

/** Sends the waiting entries in order. Throws at the first that gets no verdict. */
export const sendQueue =
  (): Thunk =>
  async (dispatch, getState, { network }) => {
    // Read anew for each entry: a sign-out empties the list, so nothing goes under another account.
    const nextWaiting = (): QueueEntry | undefined =>
      getState().queue.find(entry => entry.progress === 'waiting');

    for (let entry = nextWaiting(); entry; entry = nextWaiting()) {
      const answered = await deliver(network.http, entry);
      // An entry that left the store meanwhile may have been erased, and must not come back.
      if (getState().queue.includes(entry)) await dispatch(saveEntry(answered));
    }
  };
