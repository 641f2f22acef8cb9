import { statements } from './statements.ts';

export const up = statements(`
  create table ended_sessions (
    id text primary key,
    "expiresAt" bigint not null
  );
`);
