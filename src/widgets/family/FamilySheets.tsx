import { familyNameSchema, isParent, type Family } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { deleteFamily, renameFamily } from '../../features/api/families.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { useSchemaForm } from '../../features/forms/useSchemaForm.ts';
import { selectMe } from '../../features/records/selectors.ts';
import { leaveFamily } from '../../features/session/leave.ts';
import { useSelect, useStoreDispatch } from '../../features/store/hooks.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Sheet } from '../../shared/ui/Sheet.tsx';
import { FormText } from '../fields/FormFields.tsx';
import { Consequences } from '../members/Consequences.tsx';
import { ConfirmSheet } from '../page/ConfirmSheet.tsx';

type FamilySheetProps = { family: Family; onClose: () => void };

const RenameForm = ({ family, onClose }: FamilySheetProps) => {
  const { t } = useTranslation(['family', 'common']);
  const write = useWrite();
  const { form, submit, submitting } = useSchemaForm({
    schema: familyNameSchema,
    initial: { name: family.name },
    onSubmit: ({ name }) => write(http => renameFamily(http, family.id, name)).then(onClose),
  });

  return (
    <>
      <FormText
        control={form.control}
        name="name"
        label={t('settings.name')}
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <Button label={t('common:save')} onPress={submit} busy={submitting} />
    </>
  );
};

export const RenameFamilySheet = ({ family, onClose }: FamilySheetProps) => {
  const { t } = useTranslation('family');
  return (
    <Sheet title={t('settings.rename')} text={t('settings.renameText')} onClose={onClose}>
      <RenameForm family={family} onClose={onClose} />
    </Sheet>
  );
};

/** Years of records go with a family, so a stray tap is not enough. */
const DeleteForm = ({ familyId }: { familyId: string }) => {
  const { t } = useTranslation('family');
  const write = useWrite();
  const word = t('deleteFamily.word');
  const { form, submit, submitting } = useSchemaForm({
    schema: z.object({
      typed: z
        .string()
        .trim()
        .toUpperCase()
        .refine(typed => typed === word, t('deleteFamily.mistyped', { word })),
    }),
    initial: { typed: '' },
    onSubmit: () => write(http => deleteFamily(http, familyId)),
  });

  return (
    <>
      <FormText
        control={form.control}
        name="typed"
        label={t('deleteFamily.prompt', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button look="danger" label={t('deleteFamily.label')} onPress={submit} busy={submitting} />
    </>
  );
};

export const DeleteFamilySheet = ({ family, onClose }: FamilySheetProps) => {
  const { t } = useTranslation(['family', 'common']);
  return (
    <Sheet
      title={t('deleteFamily.title', { name: family.name })}
      text={t('deleteFamily.text')}
      onClose={onClose}
    >
      <DeleteForm familyId={family.id} />
      <Button look="quiet" label={t('common:cancel')} onPress={onClose} />
    </Sheet>
  );
};

export const LeaveFamilySheet = ({ family, onClose }: FamilySheetProps) => {
  const { t } = useTranslation('family');
  const dispatch = useStoreDispatch();
  const me = useSelect(selectMe);

  return (
    <ConfirmSheet
      title={t('leave.title', { name: family.name })}
      text={t('leave.text')}
      confirmLabel={t('leave.label')}
      onConfirm={() => dispatch(leaveFamily(me))}
      onClose={onClose}
    >
      <Consequences
        tasks={t('afterLeaving.tasks')}
        custody={isParent(me.role) && t('afterLeaving.custody')}
        doses={t('afterLeaving.doses')}
        invites={isParent(me.role) && t('afterLeaving.invites')}
      />
    </ConfirmSheet>
  );
};
