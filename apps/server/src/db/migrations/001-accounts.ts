import { statements } from './statements.ts';

export const up = statements(`
  create table accounts (
    id text primary key,
    name text not null,
    "hashKey" text not null,
    "configVersion" integer not null,
    "createdAt" bigint not null
  );

  create table users (
    id text primary key,
    "accountId" text not null references accounts,
    name text not null,
    search text not null,
    email text,
    phone text,
    department text,
    role text not null,
    "buildingIds" text not null,
    "passwordHash" text,
    "tokenVersion" integer not null,
    "pinHash" text,
    "passSecret" text,
    "passHash" text,
    "createdAt" bigint not null,
    "archivedAt" bigint
  );
  create unique index users_email on users (email, "accountId") where "archivedAt" is null;
  create index users_name on users ("accountId", search, id) where "archivedAt" is null;
  create index users_role on users ("accountId", role) where "archivedAt" is null;

  create table config_records (
    id text primary key,
    "accountId" text not null references accounts,
    kind text not null,
    data text not null,
    version integer not null,
    "createdAt" bigint not null,
    "archivedAt" bigint
  );
  create index config_records_account on config_records ("accountId");

  create table agreement_versions (
    "agreementId" text not null references config_records,
    version integer not null,
    data text not null,
    primary key ("agreementId", version)
  );

  create table forms (
    version text primary key,
    "accountId" text not null references accounts,
    data text not null
  );

  create table watch_entries (
    id text primary key,
    "accountId" text not null references accounts,
    name text not null,
    search text not null,
    email text,
    kind text not null,
    note text,
    "notifyUserIds" text not null,
    "createdAt" bigint not null
  );
  create index watch_entries_name on watch_entries ("accountId", search, id);

  create table watch_keys (
    "accountId" text not null,
    key text not null,
    hash text not null,
    "entryId" text not null references watch_entries on delete cascade,
    primary key ("accountId", key, "entryId")
  );
  create index watch_keys_entry on watch_keys ("entryId");

  create table kiosks (
    id text primary key,
    "accountId" text not null references accounts,
    "entryPointId" text not null references config_records,
    "buildingId" text not null references config_records,
    label text not null,
    unattended text not null,
    "codeHash" text unique,
    "codeExpiresAt" bigint,
    "codeMadeBy" text references users,
    "pairedAt" bigint,
    "lastSeenAt" bigint,
    "clockSkewMs" bigint,
    "lastSeq" bigint not null,
    "lastFactAt" bigint,
    device text not null,
    "createdAt" bigint not null,
    "revokedAt" bigint
  );
  create index kiosks_account on kiosks ("accountId");

  create table refusals (
    id text primary key,
    "accountId" text not null references accounts,
    at bigint not null,
    actor text not null,
    action text not null,
    code text not null,
    message text not null
  );
  create index refusals_time on refusals ("accountId", at, id);
`);
