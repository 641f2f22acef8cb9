import { statements } from './statements.ts';

/** Each table has at most one row, and only on PostgreSQL, where several processes share them. */
export const up = statements(`
  create table installation (
    id integer primary key,
    "secretDigest" text not null
  );

  create table commit_count (
    id integer primary key,
    commits bigint not null
  );
`);
