import { dateAt, mayRevoke, toInstant, type Invite } from '@twinporch/domain';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { revokeInvite } from '../../features/api/invites.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { selectMe, selectZone } from '../../features/records/selectors.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { neutralSwatch } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { IconButton } from '../../shared/ui/IconButton.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { ConfirmSheet } from '../page/ConfirmSheet.tsx';

export const PendingInviteRow = ({ invite }: { invite: Invite }) => {
  const { t } = useTranslation('family');
  const write = useWrite();
  const names = useNames();
  const format = useTimeFormat();
  const me = useSelect(selectMe);
  const lastDay = dateAt(toInstant(invite.expiresAt), useSelect(selectZone));
  const [revoking, setRevoking] = useState(false);
  const title = dotted(t(`roles.${invite.role}`), names.children(invite.childIds));

  return (
    <>
      <Row
        leading={<IconBadge icon={Link} swatch={neutralSwatch} />}
        title={title}
        detail={t('invite.pendingDetail', {
          name: names.person(invite.createdBy),
          date: format.date(lastDay),
        })}
        control={
          mayRevoke(me, invite) && (
            <IconButton
              icon={Trash}
              colour="error"
              label={t('revoke.label', { title })}
              onPress={() => setRevoking(true)}
            />
          )
        }
      />
      {revoking && (
        <ConfirmSheet
          title={t('revoke.title')}
          text={t('revoke.text')}
          confirmLabel={t('revoke.confirm')}
          onConfirm={() => write(http => revokeInvite(http, invite.id))}
          onClose={() => setRevoking(false)}
        />
      )}
    </>
  );
};
