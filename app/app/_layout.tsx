export { FailureScreen as ErrorBoundary } from '../src/screens/shell/failure-screen';
export { RootLayout as default } from '../src/screens/shell/root-layout';

export const unstable_settings = { anchor: '(tabs)' };
