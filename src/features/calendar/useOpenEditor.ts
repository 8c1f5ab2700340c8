import { useNavigationState } from '@react-navigation/native';
import type { PlainDate } from '@twinporch/domain';

import type { Routes } from '../navigation/routes.ts';
import { useRouter } from '../navigation/useRouter.ts';

type Purpose = Pick<Routes['EventEditor'], 'scope' | 'asSwap'>;

/** Opens the event editor from an occurrence's detail, in whichever tab that is shown. */
export const useOpenEditor = (eventId: string, date: PlainDate): ((purpose: Purpose) => void) => {
  const router = useRouter();
  const fromToday = useNavigationState(stack => stack.routes[0]?.name === 'Today');
  return purpose => router.navigate('EventEditor', { eventId, date, fromToday, ...purpose });
};
