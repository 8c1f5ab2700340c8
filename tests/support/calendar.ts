import { openPhone } from './phone.tsx';
import { isoAt } from './time.ts';

export const openCalendar = async (world, member, options = {}) => {
  const phone = await openPhone(world, member, options);
  await phone.openTab('Calendar');
  return phone;
};

/** Alex adds an event for Mia, between two New York times. */
export const addEvent = ({ alex, familyId, mia }, start: string, end: string, fields = {}) =>
  alex.create('/events', {
    familyId,
    type: 'activity',
    title: 'Soccer practice',
    childIds: [mia.id],
    start: isoAt(start),
    end: isoAt(end),
    ...fields,
  });

/** Mia is with Alex from tomorrow, a Friday, at 17:00 to Sunday at 17:00. */
export const addAlexsWeekend = (riveras, fields = {}) =>
  addEvent(riveras, '2027-01-08 17:00', '2027-01-10 17:00', {
    type: 'custody',
    title: 'With Alex',
    custodyParentId: riveras.alex.id,
    ...fields,
  });
