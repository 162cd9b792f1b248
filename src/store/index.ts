import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { persistReducer, persistStore } from 'redux-persist';

import type { SecureStorage } from '../adapters/types';
import { baseApi } from '../api/baseApi';
import { createApiClient } from '../api/client';
import { listenForTicketResponses } from '../api/ticketResponses';
import { authSlice } from '../features/auth/authSlice';
import { connectionSlice } from '../features/connection/connectionSlice';
import { displayModeSlice } from '../features/displayMode/displayModeSlice';
import { outboxSlice } from '../features/outbox/outboxSlice';
import { listenForReplay } from '../features/outbox/replay';
import { preferencesSlice } from '../features/preferences';
import { outboxMigrations } from './outboxMigrations';
import {
  buildPersistOptions,
  CACHE_STORAGE_KEY,
  cacheTransform,
  protectUnreadData,
} from './persistence';
import type { ThunkExtra } from './thunkExtra';

const CACHE_WRITE_INTERVAL_MS = 1_000;

/** Each slice has its own storage key, so that a large cache never delays or fails the outbox. */
function createRootReducer(secureStorage: SecureStorage, onOutboxWriteFailure: () => void) {
  const reducer = combineReducers({
    api: baseApi.reducer,
    auth: persistReducer(
      { ...buildPersistOptions('auth'), storage: secureStorage },
      authSlice.reducer,
    ),
    connection: persistReducer(
      { ...buildPersistOptions('connection'), storage: AsyncStorage, whitelist: ['clockOffsetMs'] },
      connectionSlice.reducer,
    ),
    displayMode: persistReducer(
      { ...buildPersistOptions('displayMode'), storage: secureStorage },
      displayModeSlice.reducer,
    ),
    outbox: persistReducer(
      {
        ...buildPersistOptions('outbox', outboxMigrations),
        storage: protectUnreadData(AsyncStorage),
        blacklist: ['submittingIds'],
        writeFailHandler: onOutboxWriteFailure,
      },
      outboxSlice.reducer,
    ),
    preferences: persistReducer(
      { ...buildPersistOptions('preferences'), storage: AsyncStorage },
      preferencesSlice.reducer,
    ),
  });
  return persistReducer<ReturnType<typeof reducer>>(
    {
      ...buildPersistOptions(CACHE_STORAGE_KEY),
      storage: AsyncStorage,
      whitelist: ['api'],
      transforms: [cacheTransform],
      throttle: CACHE_WRITE_INTERVAL_MS,
    },
    reducer,
  );
}

export interface StoreOptions {
  secureStorage: SecureStorage;
  serverUrl: string;
}

export function createAppStore({ secureStorage, serverUrl }: StoreOptions) {
  let outboxWriteFailureCount = 0;
  const extra: ThunkExtra = {
    apiClient: createApiClient(serverUrl),
    async flushStorage() {
      const previousFailureCount = outboxWriteFailureCount;
      await persistor.flush();
      return outboxWriteFailureCount === previousFailureCount;
    },
  };
  const listeners = createListenerMiddleware();
  listenForReplay(listeners);
  listenForTicketResponses(listeners);

  const store = configureStore({
    reducer: createRootReducer(secureStorage, () => (outboxWriteFailureCount += 1)),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks walk the whole cache on every snapshot.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  const persistor = persistStore(store);
  return { store, persistor };
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createAppStore>['store'];
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
