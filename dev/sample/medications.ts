import type { SampleFamily } from './people.ts';

export const addMedications: (family: SampleFamily) => Promise<void> = async () => {};
