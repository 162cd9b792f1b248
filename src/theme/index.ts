export * from './brandSwatches';
export * from './ThemeProvider';
export * from './tokens';
export * from './tones';
