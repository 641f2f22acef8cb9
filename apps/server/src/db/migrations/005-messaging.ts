import { statements } from './statements.ts';

export const up = statements(`
  alter table notifications add column lane text not null default '';
  alter table notifications add column "buildingId" text;
  alter table notifications add column "personKey" text;
  alter table notifications add column persistent integer not null default 0;
  update notifications set lane = "accountId";
  drop index notifications_due;
  create index notifications_due on notifications (channel, lane, priority, "dueAt", id) where status = 'queued';
  drop index notifications_topic;
  create index notifications_topic on notifications (topic, "personKey") where topic is not null;
  create index notifications_recalled on notifications (id)
    where status = 'withdrawn' and "outboxFile" is not null;

  alter table users add column "alertPreferences" text;
  alter table users add column "pushSince" bigint;

  alter table visits add column "hostReply" text;

  create table api_keys (
    id text primary key,
    "accountId" text not null references accounts,
    name text not null,
    role text not null,
    "buildingIds" text not null,
    hash text not null unique,
    ending text not null,
    "createdBy" text not null,
    "createdAt" bigint not null,
    "lastUsedAt" bigint
  );

  create table unsubscribes (
    "accountId" text not null references accounts,
    address text not null,
    primary key ("accountId", address)
  );

  create table inbound_receipts (
    id text primary key,
    at bigint not null
  );
`);
