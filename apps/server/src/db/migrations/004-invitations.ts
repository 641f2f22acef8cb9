import { statements } from './statements.ts';

export const up = statements(`
  create table invitations (
    id text primary key,
    "accountId" text not null references accounts,
    "buildingId" text not null references config_records,
    "visitorTypeId" text,
    "hostUserId" text not null references users,
    "createdBy" text not null,
    "personEmail" text not null,
    "personName" text,
    company text,
    "validFrom" text not null,
    "validTo" text not null,
    time text,
    note text,
    language text not null,
    sequence integer not null,
    flagged integer not null,
    registration text,
    attachments text,
    "cancelledAt" bigint,
    "createdAt" bigint not null
  );
  create index invitations_days on invitations ("accountId", "validTo");
  create index invitations_host on invitations ("hostUserId", "validTo");
  create index invitations_email on invitations ("personEmail", "accountId");
  create index invitations_creator on invitations ("createdBy", "createdAt");
  create index invitations_registered on invitations ("validTo") where registration is not null;
`);
