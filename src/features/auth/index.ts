export * from './authSlice';
