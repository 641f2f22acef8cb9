import { isOpen } from '../buildings/index.ts';
import type { KioskConfig } from '../kiosks/index.ts';
import { tableOffsets } from '../time/index.ts';

/** Whether a kiosk shows its express buttons: always, never, or while its building is closed. */
export function expressOnOffer(
  { kiosk, building }: Pick<KioskConfig, 'kiosk' | 'building'>,
  now: number,
): boolean {
  if (kiosk.unattended !== 'outsideHours') return kiosk.unattended;
  return !isOpen(building.openingHours, tableOffsets(building.offsets), now);
}
