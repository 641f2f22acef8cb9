import type { ComponentProps } from 'react';
import { ConsolePage, useUrlParams } from '@/features/console';
import { useTheme } from '@/ui';

/** The page around a `ListAndEditor`. On a phone, an open editor gets the subtitle's room. */
export function ListPage({ subtitle, least = 'admin', ...page }: ComponentProps<typeof ConsolePage>) {
  const [{ id }] = useUrlParams<'id'>();
  const crowded = useTheme().compact && id;
  return <ConsolePage {...page} least={least} subtitle={crowded ? undefined : subtitle} scroll={false} />;
}
