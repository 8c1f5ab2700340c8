/** The controls to press, from a fresh launch, to reach each screen. */
export type Tour = Record<string, (string | RegExp)[]>;

export const OWNER_TOUR: Tour = {
  today: [],
  calendar: ['Calendar'],
  agenda: ['Calendar', 'Agenda'],
  'event-detail': [/Dentist check-up/],
  'event-editor': ['Calendar', 'Add event', 'Custody', 'Mia', 'Alex'],
  'custody-schedule': ['Calendar', /Custody schedule/],
  medications: ['Medications'],
  'medication-editor': ['Medications', /^Amoxicillin/],
  'log-dose': ['Medications', 'Log dose of Amoxicillin'],
  'dose-history': ['Medications', 'History'],
  tasks: ['Tasks'],
  'task-editor': ['Tasks', 'Add task'],
  family: ['Family'],
  children: ['Family', /^Children/],
  'child-editor': ['Family', /^Children/, /^Leo/],
  members: ['Family', /^Family members/],
  member: ['Family', /^Family members/, /^Rosa/],
  invite: ['Family', /^Family members/, 'Invite someone'],
  notifications: ['Family', /^Notifications/],
  security: ['Family', /^Security/],
  subscription: ['Family', /^Subscription/],
  account: ['Family', /^Alex/],
  'family-settings': ['Family', /^Family settings/],
};

export const CAREGIVER_TOUR: Tour = {
  'caregiver-today': [],
  'caregiver-family': ['Family'],
};

export const READ_ONLY_TOUR: Tour = {
  'read-only': ['Calendar'],
};
