export { expect } from '@playwright/test';

export * from './accounts';
export * from './api';
export * from './displays';
export * from './environment';
export * from './fixtures';
export * from './management';
export * from './navigation';
export * from './queues';
