import { statements } from './statements.ts';

export const up = statements(`
  alter table visits add column "safetyStatus" text not null default 'none';
  create index visits_left on visits ("buildingId", "outAt") where "outAt" is not null;

  create table emergencies (
    id text primary key,
    "accountId" text not null references accounts,
    "buildingId" text not null references config_records,
    status text not null,
    message text not null,
    drill integer not null,
    evacuate integer not null,
    "startedBy" text,
    "startedByName" text,
    "startedAt" bigint not null,
    "alarmedAt" bigint,
    "endedAt" bigint,
    "endedByName" text,
    serial integer not null
  );
  create unique index emergencies_one_running on emergencies ("buildingId") where status = 'running';
  create index emergencies_building on emergencies ("buildingId", "endedAt");

  create table emergency_log (
    id text primary key,
    "emergencyId" text not null references emergencies,
    "personId" text,
    entry text not null
  );
  create index emergency_log_person on emergency_log ("emergencyId", "personId");

  create table emergency_people (
    "emergencyId" text not null references emergencies,
    id text not null,
    token text not null,
    "aliasOf" text,
    "subjectId" text,
    "userId" text,
    email text,
    phone text,
    language text not null,
    person text not null,
    state text not null,
    reach text,
    "contactedAt" bigint,
    primary key ("emergencyId", id)
  );
  create unique index emergency_people_token on emergency_people (token);
  create index emergency_people_phone on emergency_people (phone) where phone is not null;
  create index emergency_people_alias on emergency_people ("emergencyId", "aliasOf") where "aliasOf" is not null;
`);
