import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushTarget } from '@twinporch/domain';

import type { PushPermission } from '../../shared/device/push.ts';

type PushState = {
  permission: PushPermission;
  /** Where a tapped notification leads, until its family's screens are there to open it. */
  tapped: PushTarget | null;
};

const initialState: PushState = { permission: 'unasked', tapped: null };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    permissionRead: (state, { payload }: PayloadAction<PushPermission>) => {
      state.permission = payload;
    },
    notificationTapped: (state, { payload }: PayloadAction<PushTarget>) => {
      state.tapped = payload;
    },
    tapHandled: state => {
      state.tapped = null;
    },
  },
});

export const { notificationTapped, permissionRead, tapHandled } = pushSlice.actions;
