import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { createMigrate, persistReducer, persistStore } from 'redux-persist';

import type { SecureStorage } from '../adapters/types';
import { authSlice } from '../features/auth/authSlice';
import { preferencesSlice } from '../features/preferences';

export interface StoreOptions {
  secureStorage: SecureStorage;
  serverUrl: string;
}

export function createAppStore({ secureStorage }: StoreOptions) {
  const rootReducer = combineReducers({
    auth: persistReducer({ key: 'auth', storage: secureStorage }, authSlice.reducer),
    preferences: preferencesSlice.reducer,
  });
  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'root',
        storage: AsyncStorage,
        version: 1,
        migrate: createMigrate({}),
        whitelist: ['preferences'],
      },
      rootReducer,
    ),
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ serializableCheck: false }),
  });
  return { store, persistor: persistStore(store) };
}

export type AppStore = ReturnType<typeof createAppStore>['store'];
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
