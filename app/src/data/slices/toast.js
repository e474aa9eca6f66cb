import { createSlice, nanoid } from '@reduxjs/toolkit';
import { accountCleared } from '../actions.js';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /** `values` are interpolated into the message. `action` is `{ name, argument }`: see ToastHost. */
    showToast: {
      prepare: (messageKey, { values, action } = {}) => ({
        payload: { id: nanoid(), messageKey, values, action },
      }),
      reducer: (state, { payload }) => payload,
    },
    dismissToast: (state, { payload: toastId }) => (state?.id === toastId ? null : state),
  },
  // An action such as Undo belongs to the session that caused it.
  extraReducers: builder =>
    builder.addCase(accountCleared, state => (state?.action ? null : state)),
});

export const { showToast, dismissToast } = toastSlice.actions;
export const selectToast = state => state.toast;
