import { useNames } from '../../features/records/useNames.ts';
import { LetterBadge } from '../../shared/ui/Badge.tsx';

/** A person's initial on their colour. */
export const PersonBadge = ({ userId, size }: { userId: string | null; size?: number }) => {
  const names = useNames();
  return <LetterBadge letters={names.initial(userId)} swatch={names.swatch(userId)} size={size} />;
};
