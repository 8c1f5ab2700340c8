import type { FamilyEvent } from './calendar/event.ts';
import type { Dose } from './doses/dose.ts';
import type { Medication } from './doses/medication.ts';
import type { Child } from './people/child.ts';
import type { Family } from './people/family.ts';
import type { Invite } from './people/invite.ts';
import type { Member, Person } from './people/member.ts';
import type { NotificationPrefs } from './reminders/prefs.ts';
import type { PushMessage } from './reminders/push.ts';
import type { Task } from './tasks/task.ts';
import type { IsoInstant } from './time/instants.ts';

/** How far back the doses of a full load reach. Older ones are paged in. */
export const RECENT_DOSE_DAYS = 30;

/** A record that was deleted, or that the reader may no longer see. */
export type Deletion = { kind: 'events' | 'tasks'; id: string };

/** What happened in a family after some revision, as one member may see it. */
export type Changes = {
  revision: number;
  /** By the server's clock, so that a phone can tell how far off its own is. */
  readAt: IsoInstant;
  /** The reply holds everything, and replaces what the phone had. */
  reset: boolean;
  family: Family;
  members: Member[];
  formerMembers: Person[];
  invites: Invite[];
  children: Child[];
  events: FamilyEvent[];
  tasks: Task[];
  medications: Medication[];
  doses: Dose[];
  /** In a reset, `doses` holds every dose given from this instant on. */
  dosesFrom: IsoInstant;
  /** The reader's own. Null when they have not changed, or were never set. */
  notificationPrefs: NotificationPrefs | null;
  deletions: Deletion[];
};

export type ChangeType =
  | 'family.changed'
  | 'child.changed'
  | 'event.changed'
  | 'task.changed'
  | 'medication.changed'
  | 'dose.added'
  | 'dose.changed';

/** What the server says on `/live`. */
export type LiveMessage =
  { type: ChangeType; familyId: string } | { type: 'push'; push: PushMessage } | { type: 'pong' };

/** The close code of a socket whose session is unknown or has ended. */
export const SESSION_ENDED_CLOSE_CODE = 4401;
