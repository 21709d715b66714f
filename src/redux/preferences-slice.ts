import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../i18n';
import type { ThemeName } from '../themes';

interface Preferences {
  theme: ThemeName;
  /** Null follows the device. */
  language: Language | null;
  deskLocationId: string | null;
}

const initialState: Preferences = {
  theme: 'dark',
  language: null,
  deskLocationId: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferred: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferred } = preferencesSlice.actions;
