import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/api/useAction.ts';
import { useSelect, useStoreDispatch } from '../../features/store/hooks.ts';
import { selectIsOffline } from '../../features/sync/connectionSlice.ts';
import { syncNow } from '../../features/sync/syncNow.ts';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';
import { LoadingRows } from '../../shared/ui/LoadingRows.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { Page } from '../../widgets/page/Page.tsx';

/** Shown while a family that is not in the cache comes from the server. */
export const FamilyLoadingScreen = () => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isOffline = useSelect(selectIsOffline);
  const name = useSelect(
    ({ session }) => session.account?.families.find(({ id }) => id === session.familyId)?.name,
  );
  const retry = useAction(() => dispatch(syncNow()));

  return (
    <Page title={name}>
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
      </Sections>
    </Page>
  );
};
