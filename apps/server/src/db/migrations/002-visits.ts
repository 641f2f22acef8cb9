import { statements } from './statements.ts';

export const up = statements(`
  create table people (
    id text primary key,
    "accountId" text not null references accounts,
    name text not null,
    email text,
    phone text,
    company text,
    remembered integer not null,
    "savedAnswers" text not null,
    "agreementVersions" text not null,
    "detailsAt" bigint not null,
    "createdAt" bigint not null
  );
  create index people_email on people (email, "accountId") where email is not null;
  create index people_phone on people (phone, "accountId") where phone is not null;

  create table visits (
    id text primary key,
    "accountId" text not null references accounts,
    kind text not null,
    status text not null,
    "buildingId" text not null references config_records,
    "entryPointId" text not null references config_records,
    "visitorTypeId" text,
    "expressButtonId" text,
    "personId" text,
    "employeeUserId" text,
    "subjectId" text,
    name text,
    search text not null,
    email text,
    phone text,
    company text,
    "hostUserId" text,
    "hostName" text,
    "formVersion" text,
    answers text not null,
    "agreementVersions" text not null,
    "photoFile" text,
    "signatureFile" text,
    channel text not null,
    language text not null,
    "groupId" text,
    "kioskId" text,
    "inAt" bigint not null,
    day text not null,
    "dueOutAt" bigint,
    "closesAt" bigint,
    "outAt" bigint,
    "signedOutBy" text,
    held integer not null,
    screening text,
    "watchEntryIds" text not null,
    flags text not null,
    "needsReview" integer not null,
    "aliasOf" text,
    "createdAt" bigint not null
  );
  create unique index visits_one_open on visits ("subjectId", "buildingId")
    where "outAt" is null and "aliasOf" is null;
  create index visits_subject on visits ("subjectId", "outAt");
  create index visits_time on visits ("accountId", "inAt", id);
  create index visits_on_site on visits ("accountId", "inAt", id) where "outAt" is null;
  create index visits_review on visits ("accountId", "inAt", id) where "needsReview" = 1;
  create index visits_host on visits ("hostUserId", "inAt", id) where "hostUserId" is not null;
  create index visits_closing on visits ("closesAt") where "closesAt" is not null;
  create index visits_group on visits ("groupId") where "groupId" is not null;

  create table visit_events (
    id text primary key,
    "accountId" text not null references accounts,
    "buildingId" text not null,
    "visitId" text not null,
    kind text not null,
    at bigint not null,
    "byName" text,
    source text,
    "subjectId" text
  );
  create index visit_events_visit on visit_events ("visitId");
  create index visit_events_subject on visit_events ("subjectId", at) where "subjectId" is not null;

  create table notifications (
    id text primary key,
    "accountId" text not null references accounts,
    "visitId" text,
    "userId" text,
    kind text not null,
    channel text not null,
    recipient text not null,
    payload text not null,
    topic text,
    priority integer not null,
    status text not null,
    attempts integer not null,
    "dueAt" bigint not null,
    "leasedUntil" bigint not null,
    "outboxFile" text,
    error text,
    "createdAt" bigint not null,
    "updatedAt" bigint not null
  );
  create index notifications_due on notifications (channel, priority, "dueAt") where status = 'queued';
  create index notifications_status on notifications ("accountId", status, id);
  create index notifications_visit on notifications ("visitId");
  create index notifications_topic on notifications (topic) where topic is not null;
`);
