import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { CalendarRoutes } from './calendarRoutes.ts';
import type { DoseRoutes } from './doseRoutes.ts';
import type { FamilyRoutes } from './familyRoutes.ts';

type PlainRoutes = CalendarRoutes &
  DoseRoutes &
  FamilyRoutes & {
    Today: undefined;
    Tasks: undefined;
    TaskDetail: { taskId: string };
    TaskEditor: { taskId?: string; childId?: string | null };
    Notifications: undefined;
    Security: undefined;
  };

export type TabRoutes = Record<
  'TodayTab' | 'CalendarTab' | 'MedicationsTab' | 'TasksTab' | 'FamilyTab',
  NavigatorScreenParams<PlainRoutes> | undefined
>;

/** Every screen and what it takes. Routes pass ids, never records. */
export type Routes = PlainRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type ScreenProps<Name extends keyof Routes> = { route: RouteProp<Routes, Name> };
