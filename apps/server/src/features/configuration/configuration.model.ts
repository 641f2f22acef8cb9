import { hash } from 'node:crypto';
import type { Account } from '@visitor-sign/core/accounts';
import type { Form } from '@visitor-sign/core/forms';
import { type OffsetAt, toIso, zoneOffsets } from '@visitor-sign/core/time';
import { invalid } from '../../http/errors.ts';
import type { AccountRow } from '../access/index.ts';
import type { ConfigRow } from './configuration.repository.ts';
import { agreements, buildings, fields, type Kind, type Singleton, visitorTypes } from './kinds.ts';

export const singletonId = (accountId: string, { name }: { name: string }) => `${accountId}-${name}`;

/** One account's whole configuration at one moment. It never changes, so what is read from it is kept. */
export class Configuration {
  readonly account: AccountRow;
  readonly #now: number;
  readonly #rows: Map<string, ConfigRow>;
  readonly #records = new Map<string, unknown>();
  readonly #forms = new Map<string, Form>();

  constructor(account: AccountRow, rows: ConfigRow[], now: number) {
    this.account = account;
    this.#now = now;
    this.#rows = new Map(rows.map((row) => [row.id, row]));
  }

  /** The account without its key. */
  publicAccount(): Account {
    const { id, name, createdAt } = this.account;
    return { id, name, createdAt: toIso(createdAt) };
  }

  #once<T>(id: string, read: () => T): T {
    if (!this.#records.has(id)) this.#records.set(id, read());
    return this.#records.get(id) as T;
  }

  /** A record even if it is archived, since old visits and late kiosks still name it. */
  find<T>(kind: Kind<T>, id: string | null | undefined): T | undefined {
    const row = this.#rows.get(id ?? '');
    return row?.kind === kind.path ? this.#once(row.id, () => kind.read(row, this.#now)) : undefined;
  }

  active<T>(kind: Kind<T>, id: string | null | undefined): T | undefined {
    return this.#rows.get(id ?? '')?.archivedAt === null ? this.find(kind, id) : undefined;
  }

  /** The record that a request's field names, or a 400 for that field. */
  referenced<T>(kind: Kind<T>, id: string | null | undefined, field: string): T {
    const record = this.active(kind, id);
    if (!record) throw invalid({ [field]: id ? `No ${kind.noun} has this id` : 'Is required' });
    return record;
  }

  /** Oldest first, and without archived ones. */
  all<T>(kind: Kind<T>): T[] {
    return [...this.#rows.keys()].flatMap((id) => this.active(kind, id) ?? []);
  }

  /** Oldest first, archived ones included. */
  ever<T>(kind: Kind<T>): T[] {
    return [...this.#rows.keys()].flatMap((id) => this.find(kind, id) ?? []);
  }

  /** Counts from 1, and rises with each change to the record. */
  versionOf(id: string): number {
    return this.#rows.get(id)?.version ?? 0;
  }

  get<T>(singleton: Singleton<T>): T {
    const id = singletonId(this.account.id, singleton);
    return this.#once(id, () => singleton.schema.parse(JSON.parse(this.#rows.get(id)?.data ?? '{}')));
  }

  offsetsOf(buildingId: string): OffsetAt {
    return zoneOffsets(this.find(buildings, buildingId)?.timezone ?? 'UTC');
  }

  formOf(visitorTypeId: string | null | undefined): Form | undefined {
    const type = this.find(visitorTypes, visitorTypeId);
    if (!type) return undefined;
    let form = this.#forms.get(type.id);
    if (!form) {
      const parts = {
        type,
        fields: type.fieldIds.flatMap((id) => this.find(fields, id) ?? []),
        agreements: type.agreementIds.flatMap((id) => this.find(agreements, id) ?? []),
      };
      // Made of version numbers and not of content, so that an upgrade that adds a default changes no version.
      const versions = [type, ...parts.fields, ...parts.agreements].map(({ id }) => [
        id,
        this.#rows.get(id)?.version,
      ]);
      form = { version: hash('sha256', versions.join(), 'base64url').slice(0, 22), ...parts };
      this.#forms.set(type.id, form);
    }
    return form;
  }

  /** The current forms, in the order in which visitors see them. */
  forms(buildingId?: string): Form[] {
    return this.all(visitorTypes)
      .filter((type) => !buildingId || type.buildingId === buildingId)
      .sort((a, b) => a.order - b.order)
      .flatMap((type) => this.formOf(type.id) ?? []);
  }
}
