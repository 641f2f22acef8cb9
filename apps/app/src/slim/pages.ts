import type { ComponentType } from 'react';

/** The routes `/{prefix}/{token}` that browsers get without the router, by prefix. */
export const pages: Record<string, () => Promise<{ default: ComponentType }>> = {
  i: () => import('@/app/i/[token]'),
  r: () => import('@/app/r/[token]'),
  s: () => import('@/app/s/[token]'),
  u: () => import('@/app/u/[token]'),
  v: () => import('@/app/v/[token]'),
};
