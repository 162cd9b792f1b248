export * from './hooks';
export * from './outboxSlice';
export * from './submitWrite';
