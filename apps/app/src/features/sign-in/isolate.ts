import { useLanguage } from '@/i18n';

/** Keeps the full stop of "Ana C." with the name inside a right-to-left sentence. */
export function useIsolate(): (name: string) => string {
  const { direction } = useLanguage();
  return (name) => (direction === 'rtl' ? `\u2068${name}\u2069` : name);
}
