export { auth } from './auth';
export { board } from './board';
export { branding } from './branding';
export { common } from './common';
export { errors } from './errors';
export { navigation } from './navigation';
export { onboarding } from './onboarding';
export { outbox } from './outbox';
