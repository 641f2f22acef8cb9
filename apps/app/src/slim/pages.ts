import type { ComponentType } from 'react';

/** The routes `/{prefix}/{token}` that browsers get without the router, by prefix. */
export const pages: Record<string, () => Promise<{ default: ComponentType }>> = {
  v: () => import('@/app/v/[token]'),
};
