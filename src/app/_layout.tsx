export { RootLayout as default } from '../features/shell/RootLayout';
export { UnexpectedErrorScreen as ErrorBoundary } from '../features/shell/UnexpectedErrorScreen';

/** Puts the tabs beneath a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };
