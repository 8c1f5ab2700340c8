import { isParent, LAST_YEAR, planSchedule, spanOfDays } from '@twinporch/domain';
import type { CustodySchedule, FamilyEvent } from '@twinporch/domain';

import type { Writer } from '../database/store.ts';
import { listMembers } from '../members/queries.ts';
import { notAParent } from './checks.ts';
import { blocksDuring } from './queries.ts';
import { saveChange } from './saveChange.ts';

/** Needs no overlap check: the schedule replaces every block that it could overlap. */
export const saveSchedule = async (
  writer: Writer,
  schedule: CustodySchedule,
): Promise<FamilyEvent[]> => {
  const { timezone } = writer;
  const members = await listMembers(writer);
  const nameOfParent = (parentId: string): string => {
    const parent = members.find(({ userId, role }) => userId === parentId && isParent(role));
    if (!parent) throw notAParent('nights');
    return parent.displayName;
  };

  const fromStart = spanOfDays(schedule.startDate, `${LAST_YEAR + 1}-12-31`, timezone);
  const blocks = await blocksDuring(writer, fromStart);
  return saveChange(writer, planSchedule(blocks, schedule, nameOfParent, timezone));
};
