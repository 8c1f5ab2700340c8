import { isParent, type Member } from '@twinporch/domain';
import Baby from 'lucide-react-native/icons/baby';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccess } from '../../features/records/useAccess.ts';
import { useNames } from '../../features/records/useNames.ts';
import { neutralSwatch, swatches } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { Section } from '../../shared/ui/Section.tsx';
import { PersonBadge } from '../people/PersonBadge.tsx';
import {
  AssignChildrenSheet,
  MakeCaregiverSheet,
  MakeCoparentSheet,
  RemoveSheet,
  TransferSheet,
} from './MemberSheets.tsx';

const SHEETS = {
  assign: AssignChildrenSheet,
  makeCaregiver: MakeCaregiverSheet,
  makeCoparent: MakeCoparentSheet,
  transfer: TransferSheet,
  remove: RemoveSheet,
};

/** Another member, as a parent sees them. */
export const MemberDetails = ({ member }: { member: Member }) => {
  const { t } = useTranslation('family');
  const names = useNames();
  const { isOwner, readOnly } = useAccess();
  const [sheet, setSheet] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheet && SHEETS[sheet];
  const roleChange = isParent(member.role) ? 'makeCaregiver' : 'makeCoparent';

  return (
    <>
      <Section>
        <Row
          leading={<PersonBadge userId={member.userId} />}
          title={t(`roles.${member.role}`)}
          detail={t(`roleMeanings.${member.role}`)}
        />
        {!isParent(member.role) && (
          <Row
            leading={<IconBadge icon={Baby} swatch={swatches.magenta} />}
            title={t('member.children')}
            detail={names.children(member.childIds) || t('children.none')}
            onPress={readOnly ? undefined : () => setSheet('assign')}
          />
        )}
      </Section>
      <Section>
        <Row
          leading={<IconBadge icon={Mail} swatch={neutralSwatch} />}
          title={t('member.email')}
          detail={member.email}
        />
        <Row
          leading={<IconBadge icon={House} swatch={neutralSwatch} />}
          title={t('account.household')}
          detail={member.household}
        />
      </Section>
      {isOwner && (
        <Section>
          {!readOnly && (
            <Row
              leading={<IconBadge icon={UserCog} swatch={swatches.indigo} />}
              title={t(`${roleChange}.label`)}
              onPress={() => setSheet(roleChange)}
            />
          )}
          {isParent(member.role) && (
            <Row
              leading={<IconBadge icon={KeyRound} swatch={swatches.amber} />}
              title={t('transfer.label')}
              onPress={() => setSheet('transfer')}
            />
          )}
          <Row
            leading={<IconBadge icon={UserMinus} swatch={swatches.red} />}
            title={t('remove.label')}
            onPress={() => setSheet('remove')}
          />
        </Section>
      )}
      {OpenSheet && <OpenSheet member={member} onClose={() => setSheet(null)} />}
    </>
  );
};
