import { statements } from './statements.ts';

export const up = statements(`
  create table directories (
    "accountId" text primary key references accounts,
    settings text not null,
    password text not null,
    "verifiedAt" bigint,
    "everyHours" integer,
    "nextSyncAt" bigint,
    "lastRun" text
  );

  create table directory_members (
    "userId" text primary key references users on delete cascade,
    "accountId" text not null references accounts,
    key text not null,
    "removedAt" bigint,
    unique ("accountId", key)
  );
`);
