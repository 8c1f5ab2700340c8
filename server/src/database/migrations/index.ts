import { accounts } from './001-accounts.ts';
import { families } from './002-families.ts';
import { access } from './003-access.ts';
import { changes } from './004-changes.ts';
import { events } from './005-events.ts';
import { doses } from './006-doses.ts';
import { tasks } from './007-tasks.ts';
import { notifications } from './008-notifications.ts';
import { reminders } from './009-reminders.ts';
import { restores } from './010-restores.ts';

/**
 * Run in the order of their names. A released migration is never edited: add another.
 * Grants go in `memberRole.ts`.
 */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-families': families,
  '003-access': access,
  '004-changes': changes,
  '005-events': events,
  '006-doses': doses,
  '007-tasks': tasks,
  '008-notifications': notifications,
  '009-reminders': reminders,
  '010-restores': restores,
};
