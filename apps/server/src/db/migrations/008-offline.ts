import { statements } from './statements.ts';

export const up = statements(`
  alter table kiosks add column "quietToldAt" bigint;
  create index visits_auto_out on visits ("buildingId", "outAt") where "signedOutBy" = 'auto';
`);
