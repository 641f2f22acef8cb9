import type { BadgeLayout, Paper } from '../printers/index.ts';
import type { Size } from './engine.ts';

interface Shared {
  /** Stands in for a logo that is missing or broken. */
  accountName: string;
  /** `key` names these very bytes, so that a logo is prepared once. */
  logo: { key: string; bytes: Uint8Array } | null;
  typeName: string;
  name: string;
  company: string | null;
}

export interface Badge extends Shared {
  kind: 'badge';
  layout: BadgeLayout;
  date: string;
  hostName: string | null;
  photo: Uint8Array | null;
  /** What the QR code says. */
  code: string;
}

export interface Slip extends Shared {
  kind: 'slip';
  title: string;
  /** The last ones give way on a label that is too short for all. */
  rows: { label: string; value: string }[];
  code: string | null;
}

export type Label = Badge | Slip;

export const badgeSize = ({ across, along }: Paper, layout: BadgeLayout): Size => {
  const [short, long] = [Math.min(across, along), Math.max(across, along)];
  return layout === 'upright' ? { width: short, height: long } : { width: long, height: short };
};
