export { CrashScreen, useCrashLanguage } from './crash-screen';
export { NotFoundScreen } from './not-found-screen';
export { RootLayout } from './root-layout';
export { StartScreen } from './start-screen';
