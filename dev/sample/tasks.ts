import type { SampleFamily } from './people.ts';

export const addTasks: (family: SampleFamily) => Promise<void> = async () => {};
