import { statements } from './statements.ts';

// A tablet's word that it prints comes before its sign-in, so "visitId" refers to no table.
export const up = statements(`
  create table print_jobs (
    id text primary key,
    "accountId" text not null references accounts,
    "buildingId" text not null,
    "entryPointId" text not null,
    "visitId" text,
    kind text not null,
    printer text,
    status text not null,
    fault text,
    "kioskId" text,
    "updatedAt" bigint not null,
    unique ("accountId", "visitId", kind)
  );
  create index print_jobs_status on print_jobs (status, "updatedAt");
`);
