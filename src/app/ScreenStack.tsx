import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { Routes } from '../features/navigation/routes.ts';

const NativeStack = createNativeStackNavigator<Routes>();

export const { Screen } = NativeStack;

/** Screens draw their own headers. None is a native modal, which would show above the lock. */
export const ScreenStack = ({ children }: { children: ReactNode }) => (
  <NativeStack.Navigator screenOptions={{ headerShown: false }}>{children}</NativeStack.Navigator>
);
