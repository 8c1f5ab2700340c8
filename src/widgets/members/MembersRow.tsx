import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { usePendingInvites } from '../../features/invites/usePendingInvites.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectMembers } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { swatches } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { Row } from '../../shared/ui/Row.tsx';

export const MembersRow = () => {
  const { t } = useTranslation('family');
  const router = useRouter();
  const members = useSelect(selectMembers);
  const invites = usePendingInvites();

  return (
    <Row
      leading={<IconBadge icon={Users} swatch={swatches.indigo} />}
      title={t('members.title')}
      detail={dotted(
        t('members.count', { count: members.length }),
        invites.length > 0 && t('members.pending', { count: invites.length }),
      )}
      onPress={() => router.navigate('Members')}
    />
  );
};
