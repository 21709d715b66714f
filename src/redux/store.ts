import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import {
  PERSIST,
  REHYDRATE,
  persistReducer,
  persistStore,
} from 'redux-persist';
import type { Device } from '../device';
import type { Services } from '../services';
import { accountSlice } from './account-slice';
import { deskSlice } from './desk-slice';
import { preferencesSlice } from './preferences-slice';

// `timeout: 0`: by default redux-persist gives up on a slow read, and saves the defaults over it.
const buildStore = (device: Device) =>
  configureStore({
    reducer: combineReducers({
      account: persistReducer(
        { key: 'account', storage: device.cache, timeout: 0 },
        accountSlice.reducer,
      ),
      desk: deskSlice.reducer,
      preferences: persistReducer(
        { key: 'preferences', storage: device.preferences, timeout: 0 },
        preferencesSlice.reducer,
      ),
    }),
    middleware: defaults =>
      defaults({ serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] } }),
  });

export type ReduxStore = ReturnType<typeof buildStore>;

interface Stored {
  account: ReturnType<typeof accountSlice.reducer>;
  desk: ReturnType<typeof deskSlice.reducer>;
  preferences: ReturnType<typeof preferencesSlice.reducer>;
}

export const useStored = useSelector.withTypes<Stored>();

/** Resolves once what was saved has been read back. */
export async function openStore({
  device,
  session,
}: Services): Promise<ReduxStore> {
  const { profileReceived, signedOut } = accountSlice.actions;
  const store = buildStore(device);
  await new Promise<void>(resolve => persistStore(store, null, resolve));

  function dropOtherUser(userId: string | null) {
    if (store.getState().account.user?.id !== userId)
      store.dispatch(signedOut());
  }
  session.userId.subscribe(dropOtherUser);
  session.onProfile(user => store.dispatch(profileReceived(user)));
  return store;
}
