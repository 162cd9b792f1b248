export * from './connectionSlice';
export * from './hooks';
