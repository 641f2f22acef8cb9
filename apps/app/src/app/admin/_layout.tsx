export { ConsoleLayout as default } from '@/features/shell';
export { CrashScreen as ErrorBoundary } from '@/features/start';
