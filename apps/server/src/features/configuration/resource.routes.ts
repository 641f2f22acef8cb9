import { id, pageOf, pageQuery } from '@visitor-sign/core/common';
import { worksIn } from '@visitor-sign/core/users';
import type * as z from 'zod';
import { slicePage } from '../../db/paging.ts';
import { conflict, invalid, notFound, parse } from '../../http/errors.ts';
import { changes, type Route, route } from '../../http/route.ts';
import { requireBuilding, type StaffCaller, staff } from '../access/index.ts';
import type { Configuration } from './configuration.model.ts';
import { type ConfigEditor, configurationOf, editConfiguration } from './configuration.service.ts';
import type { Kind } from './kinds.ts';

/** The whole configuration is held in memory and sent to kiosks. */
const MAX_RECORDS_OF_A_KIND = 2000;

interface Outward<T> {
  body: z.ZodType<unknown>;
  record: z.ZodType<unknown>;
  show(record: T): unknown;
  /** Gives the stored members that a request's body stands for. */
  take(body: unknown, before?: T): object;
}

/** What sets one kind of configuration apart. The routes and access rules are the same for all. */
export interface Resource<T, Input> {
  kind: Kind<T, Input>;
  /** Left out for records that the whole account shares. */
  buildingOf?(record: T, config: Configuration): string | undefined;
  /** For a kind that the API shows otherwise than it is stored. */
  outward?: Outward<T>;
  sort?(a: T, b: T): number;
  /** Checks what the record refers to, and keeps whatever goes with it. Throwing undoes the save. */
  afterSave?(editor: ConfigEditor, record: T): Promise<void>;
  /** Refuses if the record is in use, and archives whatever goes with it. */
  beforeArchive?(editor: ConfigEditor, record: T): Promise<void>;
}

export const buildingQuery = pageQuery.extend({ buildingId: id.optional() });

export function refuseIfUsed(noun: string, by: string, users: { name: string }[]): void {
  if (users.length > 0)
    throw conflict('in_use', `This ${noun} is used by ${by}: ${users.map(({ name }) => name).join(', ')}`);
}

export function resourceRoutes<T extends { id: string }, Input>(resource: Resource<T, Input>): Route[] {
  const { kind, buildingOf, outward } = resource;
  const response = outward?.record ?? kind.record;
  const show = outward?.show ?? ((record: T) => record);
  const list = `/accounts/:accountId/${kind.path}` as const;
  const one = `${list}/:id` as const;

  function permitted(caller: StaffCaller, config: Configuration, record: T | undefined): T {
    if (!record) throw notFound(kind.noun);
    const buildingId = buildingOf?.(record, config);
    if (buildingId) requireBuilding(caller, buildingId);
    return record;
  }

  async function save(editor: ConfigEditor, caller: StaffCaller, body: unknown, before?: T) {
    const input = parse(kind.input, Object.assign({}, before, body, outward?.take(body, before)));
    const record = await editor.save(kind, input, before?.id);
    await resource.afterSave?.(editor, record);
    if (before && buildingOf?.(before, editor.config) !== buildingOf?.(record, editor.config))
      throw invalid({ buildingId: `The ${kind.noun} cannot move to another building` });
    return show(permitted(caller, editor.config, record));
  }

  return [
    route({
      method: 'GET',
      path: list,
      summary: `List each ${kind.noun}`,
      access: staff('reception'),
      query: buildingQuery,
      response: pageOf(response),
      async handle({ ctx, caller, query }) {
        const config = await configurationOf(ctx, caller);
        const records = config.all(kind).filter((record) => {
          const buildingId = buildingOf?.(record, config);
          return (
            !buildingId || (worksIn(caller, buildingId) && buildingId === (query.buildingId ?? buildingId))
          );
        });
        const { items, next } = slicePage(resource.sort ? records.sort(resource.sort) : records, query);
        return { items: items.map(show), next };
      },
    }),
    route({
      method: 'GET',
      path: one,
      summary: `Read one ${kind.noun}`,
      access: staff('reception'),
      response,
      async handle({ ctx, caller, params }) {
        const config = await configurationOf(ctx, caller);
        return show(permitted(caller, config, config.active(kind, params.id)));
      },
    }),
    route({
      method: 'POST',
      path: list,
      summary: `Create one ${kind.noun}`,
      access: staff('admin'),
      body: outward?.body ?? kind.input,
      response,
      status: 201,
      handle: ({ ctx, caller, body }) =>
        editConfiguration(ctx, caller.accountId, (editor) => {
          if (editor.config.all(kind).length >= MAX_RECORDS_OF_A_KIND)
            throw conflict('too_many', `An account holds at most ${MAX_RECORDS_OF_A_KIND} of these`);
          return save(editor, caller, body);
        }),
    }),
    route({
      method: 'PATCH',
      path: one,
      summary: `Change any fields of one ${kind.noun}`,
      access: staff('admin'),
      body: changes,
      response,
      handle: ({ ctx, caller, params, body }) =>
        editConfiguration(ctx, caller.accountId, (editor) => {
          const before = permitted(caller, editor.config, editor.config.active(kind, params.id));
          return save(editor, caller, body, before);
        }),
    }),
    route({
      method: 'DELETE',
      path: one,
      summary: `Archive one ${kind.noun}. Visits that refer to it stay whole.`,
      access: staff('admin'),
      handle: ({ ctx, caller, params }) =>
        editConfiguration(ctx, caller.accountId, async (editor) => {
          const record = permitted(caller, editor.config, editor.config.active(kind, params.id));
          await resource.beforeArchive?.(editor, record);
          await editor.archive(kind, [record]);
        }),
    }),
  ];
}
