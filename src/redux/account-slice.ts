import type { User } from '@anteroom/contract';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';

const initialState: { user: User | null } = { user: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    profileReceived(state, { payload }: PayloadAction<User>) {
      // The profile is fetched every minute; an unchanged one must redraw nothing.
      state.user = replaceEqualDeep(original(state)?.user, payload);
    },
    signedOut: () => initialState,
  },
});
