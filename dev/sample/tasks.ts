import type { IsoInstant, TaskFields } from '@twinporch/domain';

import type { SignedInCaller } from '../server/caller.ts';
import type { SampleFamily } from './people.ts';

type SampleTask = Partial<TaskFields> & { assignee: SignedInCaller; doneAt?: IsoInstant };

const sampleTasks = ({ alex, sam, rosa, miaId, leoId, at }: SampleFamily): SampleTask[] => [
  {
    title: 'Sign the field trip form',
    assignee: alex,
    childId: miaId,
    dueAt: at(-1, '18:00'),
    notes: 'It is in the front pocket of her backpack. The museum is $8.',
  },
  { title: 'Reply to the birthday invite', assignee: alex, childId: leoId, dueAt: at(0, '20:00') },
  {
    title: 'Refill the inhaler',
    assignee: alex,
    childId: leoId,
    dueAt: at(1, '09:00'),
    notes: 'Ask for a second spacer, so that each home has one.',
  },
  { title: 'Pack soccer cleats', assignee: sam, childId: miaId, dueAt: at(0, '16:00') },
  {
    title: 'Send summer vacation dates',
    assignee: sam,
    dueAt: at(9, '18:00'),
    reminderOffsetMin: 24 * 60,
  },
  {
    title: 'Return the library books',
    assignee: rosa,
    childId: leoId,
    dueAt: at(0, '17:30'),
    notes: 'Three books, in the tote by the door. He can pick two new ones.',
  },
  {
    title: 'Pay for school lunches',
    assignee: sam,
    dueAt: at(0, '08:00'),
    doneAt: at(-1, '19:20'),
  },
  {
    title: 'Label the winter coat',
    assignee: rosa,
    childId: leoId,
    dueAt: at(-2, '17:00'),
    doneAt: at(-3, '15:45'),
  },
];

export const addTasks = async (family: SampleFamily): Promise<void> => {
  const { alex, familyId } = family;
  for (const { assignee, doneAt, ...fields } of sampleTasks(family)) {
    const { id } = await alex.create('/tasks', { ...fields, familyId, assigneeId: assignee.id });
    if (doneAt) await assignee.put(`/tasks/${id}/status`, { status: 'done', changedAt: doneAt });
  }
};
