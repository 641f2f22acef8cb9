import type { Form } from '@visitor-sign/core/forms';
import { DAY } from '@visitor-sign/core/time';
import { LRUCache } from 'lru-cache';
import { type Context, perServer } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { newId, type Sql } from '../../db/tables.ts';
import { Configuration, singletonId } from './configuration.model.ts';
import * as repository from './configuration.repository.ts';
import type { Kind, Singleton } from './kinds.ts';

const cacheOf = perServer(() => new LRUCache<string, Configuration>({ max: 200, ttl: DAY }));

async function load(ctx: Context, sql: Sql, accountId: string): Promise<Configuration> {
  const account = await repository.findAccount(sql, accountId);
  return new Configuration(account, await repository.listConfigRows(sql, accountId), ctx.now());
}

/**
 * An account's committed configuration. A caller comes with the version that is current, so this usually
 * costs no query. Call it before a write, not inside one.
 */
export async function configurationOf(
  ctx: Context,
  { accountId, configVersion }: { accountId: string; configVersion?: number },
): Promise<Configuration> {
  const version = configVersion ?? (await repository.findAccount(ctx.db.read, accountId)).configVersion;
  const cached = cacheOf(ctx).get(accountId);
  if (cached && cached.account.configVersion >= version) return cached;
  const config = await load(ctx, ctx.db.read, accountId);
  cacheOf(ctx).set(accountId, config);
  return config;
}

/** The form of this version, or the type's current one where no such version is known. */
export async function formAsSeen(
  sql: Sql,
  config: Configuration,
  { visitorTypeId, formVersion }: { visitorTypeId?: string | null; formVersion?: string | null },
): Promise<Form | undefined> {
  const current = config.formOf(visitorTypeId);
  if (!formVersion || formVersion === current?.version) return current;
  const kept = await repository.findKeptForm(sql, config.account.id, formVersion);
  return kept?.type.id === visitorTypeId ? kept : current;
}

/** Changes to the configuration, inside one write. `config` always holds what has been saved so far. */
export interface ConfigEditor {
  ctx: Context;
  tx: Transaction;
  config: Configuration;
  save<T, Input>(kind: Kind<T, Input>, input: Input, id?: string): Promise<T>;
  archive(kind: { path: string }, records: { id: string }[]): Promise<void>;
  set<T>(singleton: Singleton<T>, value: T): Promise<T>;
}

/** Keeps every form that the change makes, and tells consoles and kiosks. */
export function editConfiguration<Result>(
  ctx: Context,
  accountId: string,
  edit: (editor: ConfigEditor) => Promise<Result>,
): Promise<Result> {
  return ctx.db.write(async (tx) => {
    const changed = new Set<string>();
    async function reload(resource: string) {
      changed.add(resource);
      editor.config = await load(ctx, tx.sql, accountId);
    }
    async function store(id: string, kind: string, data: unknown) {
      await repository.saveConfigRow(tx.sql, {
        id,
        accountId,
        kind,
        data: JSON.stringify(data),
        createdAt: ctx.now(),
      });
      await reload(kind);
    }
    const editor: ConfigEditor = {
      ctx,
      tx,
      config: await load(ctx, tx.sql, accountId),
      async save(kind, input, id = newId()) {
        await store(id, kind.path, input);
        return editor.config.referenced(kind, id, 'id');
      },
      async archive(kind, records) {
        if (records.length === 0) return;
        await repository.archiveConfigRows(
          tx.sql,
          records.map(({ id }) => id),
          ctx.now(),
        );
        await reload(kind.path);
      },
      async set(singleton, value) {
        await store(singletonId(accountId, singleton), singleton.name, value);
        return editor.config.get(singleton);
      },
    };

    const before = new Set(editor.config.forms().map((form) => form.version));
    const result = await edit(editor);
    for (const form of editor.config.forms())
      if (!before.has(form.version)) await repository.keepForm(tx.sql, form);
    await repository.raiseConfigVersion(tx.sql, accountId);
    tx.afterCommit(() => {
      for (const resource of changed) ctx.bus.changed(accountId, resource);
      ctx.bus.refreshKiosks(accountId, 'config');
    });
    return result;
  });
}
