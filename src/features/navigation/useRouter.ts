import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { Routes } from './routes.ts';

/** Reaches the screens of the current tab's stack, and those that cover the tabs. */
export const useRouter = (): NavigationProp<Routes> => useNavigation<NavigationProp<Routes>>();
