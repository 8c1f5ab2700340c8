import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import calendar from './en/calendar.json';
import common from './en/common.json';
import doses from './en/doses.json';
import family from './en/family.json';
import lock from './en/lock.json';
import notifications from './en/notifications.json';
import tasks from './en/tasks.json';
import today from './en/today.json';
import welcome from './en/welcome.json';

const english = { calendar, common, doses, family, lock, notifications, tasks, today, welcome };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: english },
  // React Native draws text as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});
