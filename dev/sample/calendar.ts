import type { SampleFamily } from './people.ts';

export const addCalendar: (family: SampleFamily) => Promise<void> = async () => {};
