import { isParent, type Member } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectMe } from '../../features/records/selectors.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { Row } from '../../shared/ui/Row.tsx';
import { PersonBadge } from '../people/PersonBadge.tsx';

export const MemberRow = ({ member }: { member: Member }) => {
  const { userId, displayName, role, childIds, household } = member;
  const { t } = useTranslation('family');
  const router = useRouter();
  const names = useNames();
  const me = useSelect(selectMe);
  const isMe = userId === me.userId;

  const open = (): void =>
    isMe ? router.navigate('Account') : router.navigate('Member', { userId });
  // A caregiver is not told of other children, so an empty list means "none" to a parent alone.
  const caresFor = names.children(childIds) || (isParent(me.role) && t('members.noChildren'));

  return (
    <Row
      leading={<PersonBadge userId={userId} />}
      title={isMe ? t('members.me', { name: displayName }) : displayName}
      detail={dotted(t(`roles.${role}`), isParent(role) ? household : caresFor)}
      onPress={isMe || isParent(me.role) ? open : undefined}
    />
  );
};
