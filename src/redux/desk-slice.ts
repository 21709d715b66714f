import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountSlice } from './account-slice';

/** Rejected visits stay on Desk Home until dismissed: someone has to tell the visitor. */
const initialState: { rejectedIds: string[] } = { rejectedIds: [] };

export const deskSlice = createSlice({
  name: 'desk',
  initialState,
  reducers: {
    rejectionHeard(state, { payload }: PayloadAction<string>) {
      state.rejectedIds.push(payload);
    },
    rejectionDismissed(state, { payload }: PayloadAction<string>) {
      state.rejectedIds = state.rejectedIds.filter(id => id !== payload);
    },
  },
  extraReducers: cases =>
    cases.addCase(accountSlice.actions.signedOut, () => initialState),
});

export const { rejectionHeard, rejectionDismissed } = deskSlice.actions;
