import { isParent, type Member } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import {
  assignChildren,
  changeRole,
  removeMember,
  transferOwnership,
} from '../../features/api/members.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { ConfirmSheet } from '../page/ConfirmSheet.tsx';
import { ChildChoice } from './ChildChoice.tsx';
import { Consequences } from './Consequences.tsx';
import { useChildChoice } from './useChildChoice.ts';

type MemberSheetProps = { member: Member; onClose: () => void };

export const AssignChildrenSheet = ({ member, onClose }: MemberSheetProps) => {
  const { t } = useTranslation(['family', 'common']);
  const write = useWrite();
  const childChoice = useChildChoice(member.childIds);

  return (
    <ConfirmSheet
      look="main"
      title={t('assign.title', { name: member.displayName })}
      text={t('roleMeanings.caregiver')}
      confirmLabel={t('common:save')}
      onConfirm={() => write(http => assignChildren(http, member, childChoice.childIds))}
      onClose={onClose}
    >
      <ChildChoice {...childChoice} />
      <Consequences tasks={t('afterChange.hiddenTasks')} doses={t('afterChange.doses')} />
    </ConfirmSheet>
  );
};

export const MakeCaregiverSheet = ({ member, onClose }: MemberSheetProps) => {
  const { t } = useTranslation('family');
  const write = useWrite();
  const childChoice = useChildChoice();

  return (
    <ConfirmSheet
      title={t('makeCaregiver.title', { name: member.displayName })}
      text={t('roleMeanings.caregiver')}
      confirmLabel={t('makeCaregiver.label')}
      onConfirm={() =>
        write(http =>
          changeRole(http, member, { role: 'caregiver', childIds: childChoice.childIds }),
        )
      }
      onClose={onClose}
    >
      <ChildChoice {...childChoice} />
      <Consequences
        tasks={t('afterChange.hiddenTasks')}
        custody={t('afterChange.custody')}
        doses={t('afterChange.doses')}
        invites={t('afterChange.invites')}
      />
    </ConfirmSheet>
  );
};

export const MakeCoparentSheet = ({ member, onClose }: MemberSheetProps) => {
  const { t } = useTranslation('family');
  const write = useWrite();

  return (
    <ConfirmSheet
      look="main"
      title={t('makeCoparent.title', { name: member.displayName })}
      text={t('makeCoparent.text')}
      confirmLabel={t('makeCoparent.label')}
      onConfirm={() => write(http => changeRole(http, member, { role: 'coparent', childIds: [] }))}
      onClose={onClose}
    />
  );
};

export const TransferSheet = ({ member, onClose }: MemberSheetProps) => {
  const { t } = useTranslation('family');
  const write = useWrite();

  return (
    <ConfirmSheet
      title={t('transfer.title', { name: member.displayName })}
      text={t('transfer.text')}
      confirmLabel={t('transfer.label')}
      onConfirm={() => write(http => transferOwnership(http, member))}
      onClose={onClose}
    />
  );
};

export const RemoveSheet = ({ member, onClose }: MemberSheetProps) => {
  const { t } = useTranslation('family');
  const write = useWrite();

  return (
    <ConfirmSheet
      title={t('remove.title', { name: member.displayName })}
      text={t('remove.text')}
      confirmLabel={t('remove.label')}
      onConfirm={() => write(http => removeMember(http, member))}
      onClose={onClose}
    >
      <Consequences
        tasks={t('afterChange.allTasks')}
        custody={isParent(member.role) && t('afterChange.custody')}
        doses={t('afterChange.doses')}
        invites={isParent(member.role) && t('afterChange.invites')}
      />
    </ConfirmSheet>
  );
};
