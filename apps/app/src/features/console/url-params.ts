import { router, useLocalSearchParams } from 'expo-router';

export type UrlParams<Name extends string> = Partial<Record<Name, string>>;

function setParams(changes: Record<string, string | null | undefined>): void {
  router.setParams(
    Object.fromEntries(Object.entries(changes).map(([name, value]) => [name, value || undefined])),
  );
}

/** State that a reload or a shared link keeps. Setting a parameter to nothing removes it. */
export function useUrlParams<Name extends string>(): [
  UrlParams<Name>,
  (changes: Partial<Record<Name, string | null>>) => void,
] {
  const single = Object.entries(useLocalSearchParams()).filter(
    ([, value]) => typeof value === 'string' && value,
  );
  return [Object.fromEntries(single) as UrlParams<Name>, setParams];
}
