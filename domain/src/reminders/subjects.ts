import type { FamilyEvent } from '../calendar/event.ts';
import { occurrencesIn, type Occurrence } from '../calendar/occurrences.ts';
import { transfersIn } from '../calendar/transfers.ts';
import type { Dose } from '../doses/dose.ts';
import type { Medication } from '../doses/medication.ts';
import { SLOT_REACH, slotsIn } from '../doses/slots.ts';
import { isParent, type Member } from '../people/member.ts';
import { mayTakeTask, type Task } from '../tasks/task.ts';
import { toInstant, type Instant, type IsoInstant, type Span } from '../time/instants.ts';
import { spanOfDays } from '../time/zones.ts';
import type { ReminderCategory } from './prefs.ts';
import type { PushTarget } from './push.ts';

type Reader = Pick<Member, 'userId' | 'role' | 'childIds'>;

/** The records that a family's reminders come from. */
export type Agenda = {
  members: Reader[];
  events: FamilyEvent[];
  tasks: Task[];
  medications: Medication[];
  doses: Dose[];
};

/** Something to remind of: a transfer, a dose, a task or one occurrence of an event. */
export type Subject = {
  category: ReminderCategory;
  /** Tells apart the subjects of one category that fall on one instant. */
  subjectId: string;
  at: Instant;
  allDay?: boolean;
  /** When it no longer helps to hear of it, if that is later than `at`. */
  passesAt?: Instant;
  enteredAt: IsoInstant;
  offsetsMin: number[];
  readers: Reader[];
  childIds: string[];
  target: PushTarget;
};

export const childrenSeenBy = (reader: Reader, childIds: string[]): string[] =>
  childIds.filter(id => isParent(reader.role) || reader.childIds.includes(id));

const targetOf = ({ event, date }: Occurrence): PushTarget => ({
  familyId: event.familyId,
  opens: 'event',
  eventId: event.id,
  date,
});

export const transferSubjects = (agenda: Agenda, span: Span, zone: string): Subject[] =>
  transfersIn(agenda.events, span, zone).map(transfer => ({
    category: 'custody',
    subjectId: `${transfer.fromParentId} to ${transfer.toParentId}`,
    at: transfer.at,
    enteredAt: transfer.block.event.updatedAt,
    offsetsMin: transfer.reminderOffsetsMin,
    readers: agenda.members.filter(member => isParent(member.role)),
    childIds: transfer.childIds,
    target: targetOf(transfer.block),
  }));

export const doseSubjects = (agenda: Agenda, span: Span, now: Instant, zone: string): Subject[] =>
  agenda.medications
    .flatMap(medication => slotsIn(medication, agenda.doses, span, now, zone))
    .filter(slot => slot.status !== 'given')
    .map(({ at, medication: { id, familyId, childId, createdAt } }) => ({
      category: 'medication',
      subjectId: id,
      at,
      // A slot is still due at the last instant of its reach.
      passesAt: at + SLOT_REACH + 1,
      enteredAt: createdAt,
      offsetsMin: [0],
      readers: agenda.members.filter(member => childrenSeenBy(member, [childId]).length > 0),
      childIds: [childId],
      target: { familyId, opens: 'medications', childId },
    }));

export const taskSubjects = (agenda: Agenda): Subject[] =>
  agenda.tasks
    .filter(task => task.status === 'open')
    .map(task => ({
      category: 'task',
      subjectId: task.id,
      at: toInstant(task.dueAt),
      enteredAt: task.updatedAt,
      offsetsMin: task.reminderOffsetMin === null ? [] : [task.reminderOffsetMin],
      readers: agenda.members.filter(
        member => member.userId === task.assigneeId && mayTakeTask(member, task.childId),
      ),
      childIds: [],
      target: { familyId: task.familyId, opens: 'task', taskId: task.id },
    }));

export const eventSubjects = (agenda: Agenda, span: Span, zone: string): Subject[] => {
  const events = agenda.events.filter(event => event.type !== 'custody');
  return occurrencesIn(events, span, zone).map(occurrence => {
    const { event, date, start } = occurrence;
    return {
      category: 'event',
      subjectId: event.id,
      at: start,
      allDay: event.allDay,
      passesAt: event.allDay ? spanOfDays(date, date, zone).end : undefined,
      enteredAt: event.updatedAt,
      offsetsMin: event.reminderOffsetsMin,
      readers: agenda.members.filter(
        member => isParent(member.role) || childrenSeenBy(member, event.childIds).length > 0,
      ),
      childIds: event.childIds,
      target: targetOf(occurrence),
    };
  });
};
