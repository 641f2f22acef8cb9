import { statements } from './statements.ts';

export const up = statements(`
  alter table people add column search text not null default '';
  alter table people add column formerly text not null default '[]';
  alter table people add column "erasureAskedAt" bigint;
  create index people_recent on people ("accountId", "detailsAt", id, search);
  create index people_to_erase on people ("erasureAskedAt") where "erasureAskedAt" is not null;

  create index visits_apart on visits ("personId") where "personId" <> "subjectId";
  create index visits_named on visits ("accountId", "outAt", "aliasOf")
    where name is not null and "outAt" is not null;
  create index visits_express_name on visits (search) where kind = 'express' and name is not null;
  create index notifications_summaries on notifications ("accountId", "createdAt") where kind = 'digest';
  create index emergency_people_visit on emergency_people (id);
  create index emergency_people_added on emergency_people ("emergencyId") where "subjectId" = id;

  create table erased_keys (
    "accountId" text not null references accounts,
    key text not null,
    at bigint not null,
    primary key ("accountId", key)
  );
  create index erased_keys_time on erased_keys ("accountId", at);

  create table erasure_chores (
    id text primary key,
    kind text not null,
    path text
  );
`);
