import { nightsOfPattern, plusDays, WEEKLY, weekdayOf } from '@twinporch/domain';

import type { SampleFamily } from './people.ts';

const WEEKDAYS = { monday: 1, tuesday: 2, wednesday: 3, friday: 5, saturday: 6, sunday: 7 };

/** How many days from today a weekday is, in the week that is `weeks` from this one. */
const daysTo = ({ today }: SampleFamily, weekday: keyof typeof WEEKDAYS, weeks: number): number =>
  WEEKDAYS[weekday] - weekdayOf(today) + 7 * weeks;

const addCustody = async (family: SampleFamily): Promise<void> => {
  const { familyId, alex, sam, miaId, leoId, today, at } = family;
  await alex.create('/custody-schedules', {
    familyId,
    childIds: [miaId, leoId],
    nights: nightsOfPattern('2-2-3', [alex.id, sam.id]),
    startDate: plusDays(today, daysTo(family, 'monday', -10)),
    transferTime: '17:00',
    location: 'Maple Grove Elementary',
  });
  await sam.create('/events', {
    familyId,
    type: 'custody',
    title: 'Ski weekend',
    childIds: [miaId],
    custodyParentId: sam.id,
    isSwap: true,
    start: at(daysTo(family, 'friday', 2), '17:00'),
    end: at(daysTo(family, 'sunday', 2), '18:00'),
    notes: 'With her cousins. Her helmet and gloves are in the hall closet.',
  });
};

const addActivities = async (family: SampleFamily): Promise<void> => {
  const { familyId, alex, sam, miaId, leoId, today, at } = family;
  const weekly = { familyId, type: 'activity', rrule: WEEKLY, reminderOffsetsMin: [60] };
  await alex.create('/events', {
    ...weekly,
    title: 'Soccer practice',
    childIds: [miaId],
    start: at(-56, '17:30'),
    end: at(-56, '18:30'),
    until: plusDays(today, 84),
    notes: 'Shin guards and a water bottle.',
  });
  await sam.create('/events', {
    ...weekly,
    title: 'Swim lesson',
    childIds: [leoId],
    start: at(daysTo(family, 'saturday', -6), '10:00'),
    end: at(daysTo(family, 'saturday', -6), '10:45'),
    location: 'Northside Pool',
  });
};

const addSchool = async (family: SampleFamily): Promise<void> => {
  const { familyId, alex, sam, miaId, leoId, at } = family;
  const school = { familyId, type: 'school' };
  await sam.create('/events', {
    ...school,
    title: 'Parent-teacher conference',
    childIds: [miaId],
    start: at(daysTo(family, 'tuesday', 1), '16:00'),
    end: at(daysTo(family, 'tuesday', 1), '16:30'),
    location: 'Room 12',
    reminderOffsetsMin: [60, 1440],
  });
  await alex.create('/events', {
    ...school,
    title: 'No school: teacher workday',
    childIds: [miaId, leoId],
    allDay: true,
    start: at(daysTo(family, 'tuesday', 2), '00:00'),
    end: at(daysTo(family, 'wednesday', 2), '00:00'),
  });
};

const addAppointments = async (family: SampleFamily): Promise<void> => {
  const { familyId, alex, sam, miaId, leoId, at } = family;
  const appointment = { familyId, type: 'appointment', reminderOffsetsMin: [60] };
  await sam.create('/events', {
    ...appointment,
    title: 'Dentist check-up',
    childIds: [leoId],
    start: at(0, '15:30'),
    end: at(0, '16:15'),
    location: 'Elm Street Dental',
    notes: 'Bring the insurance card. Ask about the loose tooth.',
  });
  await alex.create('/events', {
    ...appointment,
    title: 'Ear recheck',
    childIds: [miaId],
    start: at(daysTo(family, 'tuesday', 2), '09:15'),
    end: at(daysTo(family, 'tuesday', 2), '09:45'),
    location: 'Lakeview Pediatrics',
  });
};

export const addCalendar = async (family: SampleFamily): Promise<void> => {
  await addCustody(family);
  await addActivities(family);
  await addSchool(family);
  await addAppointments(family);
};
