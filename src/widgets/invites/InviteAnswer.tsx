import { profileSchema, type InvitePreview } from '@twinporch/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { acceptInvite, declineInvite } from '../../features/api/invites.ts';
import { useSchemaForm } from '../../features/forms/useSchemaForm.ts';
import { followInviteInto } from '../../features/invites/heldInvite.ts';
import { lookupAfter } from '../../features/invites/useInviteLookup.ts';
import { useSelect, useStoreDispatch } from '../../features/store/hooks.ts';
import { useServices } from '../../shared/device/ServicesContext.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Columns } from '../../shared/ui/Columns.tsx';
import { Hint } from '../../shared/ui/Field.tsx';
import { Heading } from '../../shared/ui/Heading.tsx';
import { DisplayNameField } from '../account/DisplayNameField.tsx';
import { ConfirmSheet } from '../page/ConfirmSheet.tsx';

type InviteAnswerProps = {
  token: string;
  invite: InvitePreview;
  /** The invite was spent or revoked while it was on screen. */
  onGone: () => void;
  onClose: () => void;
};

export const InviteAnswer = ({ token, invite, onGone, onClose }: InviteAnswerProps) => {
  const { t } = useTranslation('welcome');
  const dispatch = useStoreDispatch();
  const { http } = useServices().network;
  const user = useSelect(state => state.session.account?.user);
  const [declining, setDeclining] = useState(false);
  const { familyId, familyName, inviterName, role } = invite;

  const noticeIfGone = (error: unknown): void => {
    if (lookupAfter(error).state !== 'gone') throw error;
    onGone();
  };
  const { form, submit, submitting } = useSchemaForm({
    schema: profileSchema.pick({ displayName: true }),
    initial: { displayName: user?.displayName ?? '' },
    onSubmit: ({ displayName }) =>
      acceptInvite(http, token, displayName).then(
        () => dispatch(followInviteInto(familyId)),
        noticeIfGone,
      ),
  });

  return (
    <>
      <Heading
        large
        title={t('join.title', { familyName })}
        text={t(`join.${role}`, { inviterName })}
      />
      <DisplayNameField control={form.control} name="displayName" />
      <Hint>{t('join.signedInAs', { email: user?.email })}</Hint>
      <Button label={t('join.accept')} onPress={submit} busy={submitting} />
      <Columns>
        <Button small look="link" label={t('join.decline')} onPress={() => setDeclining(true)} />
        <Button small look="link" label={t('join.later')} onPress={onClose} />
      </Columns>
      {declining && (
        <ConfirmSheet
          title={t('join.declineTitle')}
          text={t('join.declineText', { inviterName })}
          confirmLabel={t('join.declineConfirm')}
          onConfirm={() => declineInvite(http, token).then(onClose, noticeIfGone)}
          onClose={() => setDeclining(false)}
        />
      )}
    </>
  );
};
