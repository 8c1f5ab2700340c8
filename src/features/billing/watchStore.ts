import { sendReceipt } from '../api/families.ts';
import { selectFamily } from '../records/selectors.ts';
import type { Thunk } from '../store/store.ts';

const reportRenewalOrLapse =
  (): Thunk =>
  async (_, getState, { billing, network }) => {
    const family = selectFamily(getState());
    const inStore = await billing.getEntitlement();
    const news = family.entitlement === 'active' ? 'expired' : 'active';
    if (inStore !== news) return;

    const receipt = await billing.restore();
    if (receipt) await sendReceipt(network.http, family.id, receipt);
  };

/** For the owner's phone: compares the store with the server now and on each return to the app. */
export const watchStore =
  (): Thunk<() => void> =>
  (dispatch, _, { appState }) => {
    // When the store or the server does not answer, the last known entitlement stands.
    const compare = (): Promise<void> => dispatch(reportRenewalOrLapse()).catch(() => {});
    compare();
    return appState.onChange(status => {
      if (status === 'active') compare();
    });
  };
