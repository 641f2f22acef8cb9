import type { RateLimit } from '../../http/rate-limits.ts';

/** New invitations in 24 hours, counted from the database so that a restart lifts nothing. */
export const INVITATIONS_PER_ADDRESS = 5;
export const INVITATIONS_PER_EMPLOYEE = 200;
export const INVITATIONS_PER_RECEPTIONIST = 2000;

/** Changes and repeats. A cancellation always goes, and there is only one for each invitation. */
export const LETTERS_PER_ADDRESS: RateLimit = {
  name: 'invitations.letters-per-address',
  tries: 10,
  seconds: 24 * 60 * 60,
};

export const REGISTRATIONS_PER_INVITATION: RateLimit = {
  name: 'invitations.registrations-per-invitation',
  tries: 20,
  seconds: 60 * 60,
};
export const LOOK_UPS_PER_KIOSK: RateLimit = {
  name: 'invitations.look-ups-per-kiosk',
  tries: 60,
  seconds: 5 * 60,
};
