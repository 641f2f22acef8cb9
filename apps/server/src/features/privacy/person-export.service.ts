import { extname } from 'node:path';
import { toIso } from '@visitor-sign/core/time';
import type { Context } from '../../context.ts';
import type { StaffCaller } from '../access/index.ts';
import { configurationOf } from '../configuration/index.ts';
import { type Entries, jsonEntry } from './archives.ts';
import { privacySettings } from './settings.model.ts';
import { storedFiles } from './stored-files.service.ts';
import { requirePerson, subjectOf } from './subjects.service.ts';

export async function exportPerson(ctx: Context, caller: StaffCaller, id: string): Promise<Entries> {
  const config = await configurationOf(ctx, caller);
  const subject = await subjectOf(ctx.db.read, await requirePerson(ctx.db.read, caller, id));
  const files = new Map<string, string>();
  function attach(file: string, as: string): string {
    const name = as + extname(file);
    files.set(name, file);
    return name;
  }
  const { retentionDays } = config.get(privacySettings);
  const held = { heldBy: config.account.name, exportedAt: toIso(ctx.now()), retentionDays };
  for (const { personalData } of ctx.features)
    Object.assign(held, await personalData?.gather?.({ ctx, config, attach }, subject));
  return (async function* () {
    yield jsonEntry('person.json', held);
    yield* storedFiles(ctx, files);
  })();
}
