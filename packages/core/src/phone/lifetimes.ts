/** How often a kiosk shows a new code. */
export const CODE_TURN_MS = 30_000;

/** How far a code's time may lie from the server's: room for a slow phone, and for an offline tablet's drift. */
export const CODE_LEEWAY_MS = 3 * 60_000;

/** How long someone who has scanned a code may take over the steps. */
export const STARTED_LIFETIME_MS = 12 * 3_600_000;
