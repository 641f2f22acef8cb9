// Stands in for expo-router on the kiosk's page.

import { type ComponentType, createContext, createElement, use, useEffect } from 'react';
import { create } from 'zustand';

const read = () => ({
  path: location.pathname.replace(/(.)\/$/, '$1'),
  params: Object.fromEntries(new URLSearchParams(location.search)),
});
const useAddress = create(read);
addEventListener('popstate', () => useAddress.setState(read()));

/** The page's own screens, by path. */
export const Screens = createContext<Record<string, ComponentType>>({});

export const router = {
  replace(href: string) {
    history.replaceState(null, '', href);
    useAddress.setState(read());
  },
  /** What is pushed is the console. It gets a tab of its own if it can, so that this one goes on sending its queue. */
  push: (href: string) => open(href) ?? location.assign(href),
};

export const usePathname = () => useAddress(({ path }) => path);

export const useLocalSearchParams = () => useAddress(({ params }) => params);

export function Redirect({ href }: { href: string }) {
  useEffect(() => router.replace(href), [href]);
  return null;
}

export function Slot() {
  const Screen = use(Screens)[usePathname()];
  return Screen && createElement(Screen);
}
