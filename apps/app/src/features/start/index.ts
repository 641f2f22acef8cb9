export { NotFoundScreen } from './not-found-screen';
export { CrashScreen, RootLayout } from './root-layout';
export { StartScreen } from './start-screen';
