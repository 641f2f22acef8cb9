import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { HOUR, localDay, zoneOffsets } from '@visitor-sign/core/time';
import { searchText } from '../db/name-search.ts';

/** Writes finished visits straight into the table, and gives their rows. Each needs an `inAt`. */
export async function addHistory(site, visits) {
  const rows = visits.map(({ building = site.building, ...visit }) => ({
    id: randomUUID(),
    accountId: site.api.accountId,
    kind: 'visitor',
    status: 'signedOut',
    buildingId: building.id,
    entryPointId: site.entryPoint.id,
    visitorTypeId: site.visitorType.id,
    name: 'Ana Costa',
    company: null,
    hostUserId: null,
    search: searchText(visit.name ?? 'Ana Costa', visit.company),
    answers: '{}',
    agreementVersions: '{}',
    channel: 'kiosk',
    language: 'en',
    day: localDay(zoneOffsets(building.timezone), visit.inAt),
    outAt: visit.inAt + HOUR,
    signedOutBy: 'kiosk',
    held: 0,
    watchEntryIds: '[]',
    flags: '[]',
    needsReview: 0,
    aliasOf: null,
    createdAt: visit.inAt,
    ...visit,
  }));
  await site.server.ctx.db.write(async ({ sql }) => {
    for (let at = 0; at < rows.length; at += 200)
      await sql
        .insertInto('visits')
        .values(rows.slice(at, at + 200))
        .execute();
  });
  return rows;
}

/** A PDF's text as Poppler reads it, with a form feed after each page. */
export const pdfText = (pdf, ...options) =>
  execFileSync('pdftotext', ['-layout', ...options, '-', '-'], { input: pdf, encoding: 'utf8' });
