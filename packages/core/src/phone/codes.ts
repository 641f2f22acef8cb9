import { keyedHash } from '../common/index.ts';
import { CODE_LEEWAY_MS, CODE_TURN_MS } from './lifetimes.ts';

/** What follows `/v/` in a QR code at a door. */
export interface DoorCode {
  source: 'kiosk' | 'poster';
  /** The kiosk's or the poster's. */
  id: string;
  /** Which turn of the clock a kiosk showed it in. A poster's never turns. */
  turn: number;
}

/** Each character makes the QR code denser, and 64 bits cannot be guessed over a network. */
const SEAL_LENGTH = 16;

export const turnAt = (now: number): number => Math.floor(now / CODE_TURN_MS);

/** The key is that kiosk's or poster's own. */
export function writeDoorCode(key: string, { source, id, turn }: DoorCode): string {
  const text = `${source[0]}${turn.toString(36)}_${id}`;
  return `${text}_${keyedHash(key, 'door', text).slice(0, SEAL_LENGTH)}`;
}

/** What a code claims to be. It is genuine if writing it again with the right key gives the same text. */
export function readDoorCode(text: string): DoorCode | null {
  const [, letter, turn, id] = /^([kp])([0-9a-z]{1,8})_([\w-]{1,64})_[0-9a-f]+$/.exec(text) ?? [];
  if (!turn || !id) return null;
  return { source: letter === 'k' ? 'kiosk' : 'poster', id, turn: Number.parseInt(turn, 36) };
}

export function isFresh({ source, turn }: DoorCode, now: number): boolean {
  return source === 'poster' || Math.abs(turnAt(now) - turn) * CODE_TURN_MS <= CODE_LEEWAY_MS;
}

export const doorLink = (address: string, code: string): string => `${address}/v/${code}`;
