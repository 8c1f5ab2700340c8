import { GIVEN_ROLES, type Access } from '@twinporch/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createInvite, type NewInvite } from '../../features/api/invites.ts';
import { useAction } from '../../features/api/useAction.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectFamilyId } from '../../features/records/selectors.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { selectIsOffline } from '../../features/sync/connectionSlice.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Hint } from '../../shared/ui/Field.tsx';
import { Heading } from '../../shared/ui/Heading.tsx';
import { RadioRow } from '../../shared/ui/RadioRow.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { InviteLink } from '../../widgets/invites/InviteLink.tsx';
import { ChildChoice } from '../../widgets/members/ChildChoice.tsx';
import { useChildChoice } from '../../widgets/members/useChildChoice.ts';
import { FormPage } from '../../widgets/page/FormPage.tsx';

export const InviteScreen = () => {
  const { t } = useTranslation(['family', 'common']);
  const router = useRouter();
  const write = useWrite();
  const familyId = useSelect(selectFamilyId);
  const isOffline = useSelect(selectIsOffline);
  const { readOnly } = useAccess();
  const [role, setRole] = useState<Access['role']>('coparent');
  const childChoice = useChildChoice();
  const [invite, setInvite] = useState<NewInvite | null>(null);

  const create = useAction(async () =>
    setInvite(
      await write(http => createInvite(http, familyId, { role, childIds: childChoice.childIds })),
    ),
  );

  if (invite) {
    return (
      <FormPage
        title={t('invite.title')}
        footer={<Button look="quiet" label={t('common:done')} onPress={router.goBack} />}
      >
        <InviteLink invite={invite} />
      </FormPage>
    );
  }
  return (
    <FormPage
      title={t('invite.title')}
      footer={
        <>
          {isOffline && <Hint>{t('invite.offline')}</Hint>}
          <Button
            label={t('invite.create')}
            onPress={create.run}
            busy={create.busy}
            disabled={readOnly || isOffline}
          />
        </>
      }
    >
      <FormSection>
        <Heading title={t('invite.who')} />
        {GIVEN_ROLES.map(choice => (
          <RadioRow
            key={choice}
            title={t(`roles.${choice}`)}
            detail={t(`roleMeanings.${choice}`)}
            checked={choice === role}
            onPress={() => setRole(choice)}
          />
        ))}
      </FormSection>
      {role === 'caregiver' && (
        <FormSection>
          <ChildChoice {...childChoice} />
        </FormSection>
      )}
    </FormPage>
  );
};
