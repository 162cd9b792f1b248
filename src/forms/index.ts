export * from './nextField';
export * from './schemas';
export * from './useChangedValues';
export * from './useSubmit';
