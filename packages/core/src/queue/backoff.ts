const FIRST_WAIT = 1000;
const LONGEST_WAIT = 30_000;

/** The jitter keeps a building's tablets from all calling at the moment that the server returns. */
export function backoff(failures: number, random: number): number {
  return Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** (failures - 1)) * (0.5 + random / 2);
}
