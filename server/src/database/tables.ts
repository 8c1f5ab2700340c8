import type { AuthTables } from '../auth/tables.ts';
import type { ChangeTables } from '../changes/tables.ts';
import type { ChildTables } from '../children/tables.ts';
import type { DoseTables } from '../doses/tables.ts';
import type { EventTables } from '../events/tables.ts';
import type { FamilyTables } from '../families/tables.ts';
import type { InviteTables } from '../invites/tables.ts';
import type { MedicationTables } from '../medications/tables.ts';
import type { MemberTables } from '../members/tables.ts';
import type { NotificationTables } from '../notifications/tables.ts';
import type { TaskTables } from '../tasks/tables.ts';

export type Tables = AuthTables &
  ChangeTables &
  ChildTables &
  DoseTables &
  EventTables &
  FamilyTables &
  InviteTables &
  MedicationTables &
  MemberTables &
  NotificationTables &
  TaskTables;
