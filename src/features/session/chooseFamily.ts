import type { AccessRevisions, Account, Family } from '@twinporch/domain';
import { t } from 'i18next';

import { showToast } from '../../shared/ui/Toasts.tsx';
import { fetchAccount } from '../api/auth.ts';
import { dropFamiliesExcept, familyCache } from '../records/cache.ts';
import { openCachedRecords } from '../records/keepRecords.ts';
import type { Thunk } from '../store/store.ts';
import { saveSession } from './savedSession.ts';
import { accountRefreshed, familyChosen } from './sessionSlice.ts';

/** Also drops the cache of any family that the user is no longer in. */
const rememberSession =
  (): Thunk =>
  (_, getState, { cacheLock, storage }) =>
    cacheLock.runExclusive(async () => {
      const { account, familyId } = getState().session;
      if (!account) return;
      await dropFamiliesExcept(
        storage.cache,
        account.families.map(family => family.id),
      );
      await saveSession(storage.cache, { account, familyId });
    });

export const chooseFamily =
  (familyId: string | null): Thunk =>
  async (dispatch, getState) => {
    if (familyId !== getState().session.familyId) {
      dispatch(familyChosen(familyId));
      await dispatch(openCachedRecords());
    }
    await dispatch(rememberSession());
  };

/** Only the family on screen syncs, so another's cache would keep a child who was taken away. */
const dropOutdatedCaches =
  (accessRevisions: AccessRevisions): Thunk =>
  (_, getState, { cacheLock, storage }) =>
    cacheLock.runExclusive(async () => {
      for (const [familyId, accessRevision] of Object.entries(accessRevisions)) {
        if (familyId === getState().session.familyId) continue;
        const cache = familyCache(storage.cache, familyId);
        const overview = await cache.readOverview();
        if (overview && overview.revision < accessRevision) await cache.clear();
      }
    });

const explainIfLost = (shown: Family | undefined, { families }: Account): void => {
  if (shown && !families.some(({ id }) => id === shown.id)) {
    showToast(t('families.lost', { ns: 'family', name: shown.name }));
  }
};

/** Learns which families the user is in. Then shows the wanted one, the current one or the first. */
export const refreshAccount =
  (wantedFamilyId?: string): Thunk =>
  async (dispatch, getState, { network }) => {
    const { token } = getState().session;
    const { accessRevisions, ...account } = await fetchAccount(network.http);
    if (token !== getState().session.token) return;

    explainIfLost(getState().records.overview?.family, account);
    dispatch(accountRefreshed(account));
    const familyId = wantedFamilyId ?? getState().session.familyId;
    const family = account.families.find(({ id }) => id === familyId) ?? account.families[0];
    await dispatch(chooseFamily(family?.id ?? null));
    await dispatch(dropOutdatedCaches(accessRevisions));
  };

/** Opens a family that the user has just founded or joined. */
export const enterFamily =
  (familyId: string): Thunk =>
  (dispatch, _, { syncLock }) =>
    syncLock.runExclusive(() => dispatch(refreshAccount(familyId)));
