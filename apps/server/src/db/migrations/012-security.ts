import { statements } from './statements.ts';

export const up = statements(`
  create table audit_entries (
    id text primary key,
    "accountId" text not null references accounts,
    at bigint not null,
    category text not null,
    action text not null,
    "actorKind" text not null,
    "actorId" text,
    "actorName" text not null,
    "targetId" text,
    "targetName" text,
    search text not null,
    fields text not null,
    role text,
    count integer,
    address text
  );
  create index audit_entries_time on audit_entries ("accountId", at, id);
  create index audit_entries_category on audit_entries ("accountId", category, at, id);

  create table user_security (
    "userId" text primary key references users,
    "invitedAt" bigint,
    question text,
    "answerHash" text,
    "totpSecret" text,
    "totpSince" bigint,
    "totpStep" bigint not null default 0,
    "recoveryCodes" text not null default '[]'
  );

  create index users_name_ever on users ("accountId", search, id);
`);
