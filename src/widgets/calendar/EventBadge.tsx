import type { FamilyEvent } from '@twinporch/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Volleyball from 'lucide-react-native/icons/volleyball';
import { useWindowDimensions } from 'react-native';

import { neutralSwatch, swatches } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { PersonBadge } from '../people/PersonBadge.tsx';

/** The narrowest screen with room for a badge, at the usual text size. */
const MIN_WIDTH = 260;

const BADGES = {
  school: { icon: GraduationCap, swatch: swatches.blue },
  appointment: { icon: Stethoscope, swatch: swatches.teal },
  activity: { icon: Volleyball, swatch: swatches.green },
  other: { icon: CalendarDays, swatch: neutralSwatch },
};

/** The icon of an event's type, or a custody block's parent. It gives way to large text. */
export const EventBadge = ({ event }: { event: FamilyEvent }) => {
  const { width, fontScale } = useWindowDimensions();
  if (width < MIN_WIDTH * fontScale) return null;

  return event.type === 'custody' ? (
    <PersonBadge userId={event.custodyParentId} />
  ) : (
    <IconBadge {...BADGES[event.type]} />
  );
};
