export * from './preferencesSlice';
