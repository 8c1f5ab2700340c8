import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/api/useAction.ts';
import { selectMyFamilies } from '../../features/session/sessionSlice.ts';
import { useSelect, useStoreDispatch } from '../../features/store/hooks.ts';
import { selectIsOffline } from '../../features/sync/connectionSlice.ts';
import { syncNow } from '../../features/sync/syncNow.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';
import { LoadingRows } from '../../shared/ui/LoadingRows.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { SignOutButton } from '../../widgets/account/SignOutButton.tsx';
import { SwitchFamilySheet } from '../../widgets/family/SwitchFamilySheet.tsx';
import { Page } from '../../widgets/page/Page.tsx';

/** Shown while a family that is not in the cache comes from the server. */
export const FamilyLoadingScreen = () => {
  const { t } = useTranslation(['common', 'family']);
  const dispatch = useStoreDispatch();
  const isOffline = useSelect(selectIsOffline);
  const families = useSelect(selectMyFamilies);
  const familyId = useSelect(state => state.session.familyId);
  const [switching, setSwitching] = useState(false);
  const retry = useAction(() => dispatch(syncNow()));

  return (
    <Page
      title={families.find(({ id }) => id === familyId)?.name}
      action={isOffline && <SignOutButton small look="link" />}
    >
      <Sections>
        {isOffline ? (
          <EmptyState
            icon={CloudOff}
            text={t('unreachable')}
            action={{ label: t('tryAgain'), onPress: retry.run, busy: retry.busy }}
          />
        ) : (
          <LoadingRows label={t('loading')} count={5} />
        )}
        {families.length > 1 && (
          <Button
            look="link"
            label={t('family:families.switch')}
            onPress={() => setSwitching(true)}
          />
        )}
      </Sections>
      {switching && <SwitchFamilySheet onClose={() => setSwitching(false)} />}
    </Page>
  );
};
