import { line, useList } from '@/features/console';
import type { Option } from '@/ui';

/** Every entry point, named with its building. Undefined until both lists have loaded. */
export function usePlaces(): Option[] | undefined {
  const buildings = useList('buildings').data;
  const entryPoints = useList('entry-points').data;
  if (!entryPoints) return undefined;
  return buildings?.flatMap((building) =>
    entryPoints
      .filter((entryPoint) => entryPoint.buildingId === building.id)
      .map((entryPoint) => ({ value: entryPoint.id, label: line(building.name, entryPoint.name) })),
  );
}
