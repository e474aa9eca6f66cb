import { createSlice } from '@reduxjs/toolkit';

export const LOCK_DURATION_MS = 1200;

export const footerLockSlice = createSlice({
  name: 'footerLock',
  initialState: false,
  reducers: { lockChanged: (state, { payload: isLocked }) => isLocked },
});

export const selectIsFooterLocked = footerLockSlice.selectSlice;

/**
 * Makes footers ignore presses briefly. When a form closes itself, a late or second tap on its
 * button would otherwise press the button at the same position on the next screen.
 */
export const lockFooter = () => dispatch => {
  const { lockChanged } = footerLockSlice.actions;
  dispatch(lockChanged(true));
  setTimeout(() => dispatch(lockChanged(false)), LOCK_DURATION_MS);
};
