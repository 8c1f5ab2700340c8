import { useSyncExternalStore } from 'react';

import type { PhoneLocale } from './services.ts';
import { useServices } from './ServicesContext.ts';

/** The component is drawn again when the app comes back to another zone or clock style. */
export const useLocale = (): PhoneLocale => {
  const { appState, locale } = useServices();
  return useSyncExternalStore(appState.onChange, locale);
};
