export * from './displayModeSlice';
export * from './displayModeThunks';
