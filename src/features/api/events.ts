import type { CustodySchedule, EventFields, FamilyEvent, Reach } from '@twinporch/domain';

import { bodyOf, type Http } from './http.ts';

export const createEvent = (
  http: Http,
  familyId: string,
  fields: EventFields,
): Promise<FamilyEvent> => bodyOf(http.post('/events', { familyId, ...fields }));

export const updateEvent = (
  http: Http,
  id: string,
  reach: Reach,
  fields: EventFields,
): Promise<FamilyEvent> => bodyOf(http.put(`/events/${id}`, fields, { params: reach }));

export const deleteEvent = (http: Http, id: string, reach: Reach): Promise<void> =>
  bodyOf(http.delete(`/events/${id}`, { params: reach }));

export const saveCustodySchedule = (
  http: Http,
  familyId: string,
  schedule: CustodySchedule,
): Promise<{ events: FamilyEvent[] }> =>
  bodyOf(http.post('/custody-schedules', { familyId, ...schedule }));
