import type { Building } from '@visitor-sign/core/buildings';
import { useList } from '@/features/console';
import { useSession } from '@/features/session';

const NONE: Building[] = [];

/** An employee may not read buildings, and sees times on their own device's clock. */
export function useBuildings(): Building[] {
  return useList('buildings', {}, { enabled: useSession().can('reception') }).data ?? NONE;
}

export function useBuilding(id: string): Building | undefined {
  return useBuildings().find((building) => building.id === id);
}
