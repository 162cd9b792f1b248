export * from './ColorPicker';
export * from './LogoPicker';
export * from './schemas';
export * from './TimeZoneField';
