export { ConsoleLayout as default } from '@/features/shell';
