export { common } from './common';
export { home } from './home';
export { settings } from './settings';
export { signIn } from './sign-in';
export { unsent } from './unsent';
