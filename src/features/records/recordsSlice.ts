import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Changes, Dose, PlainMonth } from '@twinporch/domain';

import { familyChosen, signedOut } from '../session/sessionSlice.ts';
import { SHELVED_KINDS, type Overview, type Shelved, type ShelvedKind } from './records.ts';

/** A month before every shelf. */
export const THE_BEGINNING: PlainMonth = '0000-01';

type RecordsState = { [Kind in ShelvedKind]: Record<string, Shelved[Kind][number]> } & {
  /** Null until the family on screen has been read from the cache or the server. */
  overview: Overview | null;
  /** The oldest shelf of each kind that is in memory. Older ones may wait on disk. */
  openFrom: Record<ShelvedKind, PlainMonth>;
};

const emptyFrom = (month: PlainMonth): RecordsState => ({
  overview: null,
  events: {},
  tasks: {},
  medications: {},
  doses: {},
  openFrom: { events: month, tasks: month, medications: month, doses: month },
});

const takeIn = (state: RecordsState, records: Partial<Shelved>): void => {
  for (const kind of SHELVED_KINDS) {
    for (const record of records[kind] ?? []) state[kind][record.id] = record;
  }
};

/** What is in memory is up to date. A copy from a shelf or a page may be older. */
const takeInUnknown = (state: RecordsState, records: Partial<Shelved>): void => {
  for (const kind of SHELVED_KINDS) {
    for (const record of records[kind] ?? []) state[kind][record.id] ??= record;
  }
};

export const recordsSlice = createSlice({
  name: 'records',
  initialState: emptyFrom(THE_BEGINNING),
  reducers: {
    cacheOpened: (
      state,
      { payload }: PayloadAction<Shelved & { overview: Overview; from: PlainMonth }>,
    ) => {
      Object.assign(state, emptyFrom(payload.from), { overview: payload.overview });
      takeIn(state, payload);
    },
    /** What is in memory stays on screen, and the next sync asks for everything. */
    cacheLost: state => {
      if (state.overview) state.overview.revision = 0;
    },
    shelvesOpened: (
      state,
      {
        payload,
      }: PayloadAction<{ kind: ShelvedKind; from: PlainMonth; records: Partial<Shelved> }>,
    ) => {
      state.openFrom[payload.kind] = payload.from;
      takeInUnknown(state, payload.records);
    },
    dosesPagedIn: (state, { payload }: PayloadAction<{ doses: Dose[]; overview: Overview }>) => {
      state.overview = payload.overview;
      takeInUnknown(state, payload);
    },
    changesArrived: (
      state,
      { payload }: PayloadAction<{ changes: Changes; overview: Overview }>,
    ) => {
      const { changes, overview } = payload;
      if (changes.reset) Object.assign(state, emptyFrom(THE_BEGINNING));
      state.overview = overview;
      for (const { kind, id } of changes.deletions) delete state[kind][id];
      takeIn(state, changes);
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(familyChosen, signedOut), () => emptyFrom(THE_BEGINNING));
  },
});

export const { cacheLost, cacheOpened, changesArrived, dosesPagedIn, shelvesOpened } =
  recordsSlice.actions;
