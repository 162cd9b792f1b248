export * from './nextField';
export * from './schemas';
export * from './useSubmit';
