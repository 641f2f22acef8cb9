import type { BuildingList, EmergencyAction, ListedPerson, Ongoing } from '@visitor-sign/core/emergency';

/** What a tablet or a console gives the roll call to work with. */
export interface Warden {
  list: BuildingList;
  offline: boolean;
  /** How many of this device's roll call writes the server has refused. */
  refused: number;
  /** By the server's clock. */
  now(): number;
  /** Whom a start would list now. */
  onSite(): ListedPerson[];
  /** Resolves once it is on the device's disk. */
  act(action: EmergencyAction & { id?: string }): Promise<void>;
  photo(visitId: string): Promise<string>;
}

export interface RollCallProps {
  warden: Warden;
  ongoing: Ongoing;
}
