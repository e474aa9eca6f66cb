import { createSlice } from '@reduxjs/toolkit';

export const notificationsSlice = createSlice({
  name: 'notifications',
  // `pushStatus` is 'unregistered', 'registered' or 'failed'. `permission` is null until it is read.
  initialState: { permission: null, pushStatus: 'unregistered' },
  reducers: {
    permissionRead(state, { payload: permission }) {
      state.permission = permission;
    },
    pushStatusChanged(state, { payload: pushStatus }) {
      state.pushStatus = pushStatus;
    },
  },
  selectors: {
    selectNotificationPermission: state => state.permission,
    selectPushStatus: state => state.pushStatus,
  },
});

export const { permissionRead, pushStatusChanged } = notificationsSlice.actions;
export const { selectNotificationPermission, selectPushStatus } = notificationsSlice.selectors;
