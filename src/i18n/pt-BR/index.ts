export { auth } from './auth';
export { branding } from './branding';
export { common } from './common';
export { errors } from './errors';
export { navigation } from './navigation';
export { onboarding } from './onboarding';
