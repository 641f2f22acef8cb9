import type { VisitFilter } from '@visitor-sign/core/log';
import { MAX_PDF_ROWS } from '@visitor-sign/core/reports';
import { localTime, zoneOffsets } from '@visitor-sign/core/time';
import { HttpError } from '../../../http/errors.ts';
import {
  buildings,
  type Configuration,
  configurationOf,
  entryPoints,
  expressButtons,
  fields,
  visitorTypes,
} from '../../configuration/index.ts';
import { type Download, letterheadOf, sendFile } from '../../reports/index.ts';
import { findUsersEver } from '../../users/index.ts';
import { searchOf } from '../log.service.ts';
import type { Search } from '../search.model.ts';
import type { Labels } from './cells.ts';
import type { VisitsOrder } from './visits.worker.ts';
import { CHANNELS, KINDS, STATUSES } from './words.ts';

function labelsOf(config: Configuration): Labels {
  const named = [...config.ever(buildings), ...config.ever(entryPoints), ...config.ever(visitorTypes)];
  return {
    names: new Map([
      ...named.map(({ id, name }) => [id, name] as const),
      ...config.ever(expressButtons).map(({ id, label }) => [id, label] as const),
    ]),
    // A field that has been archived, or made check-only, may have older answers.
    fields: config
      .ever(fields)
      .filter((field) => !field.checkOnly || config.versionOf(field.id) > 1)
      .map(({ id, label }) => ({ id, label })),
  };
}

/** What the PDF holds, and who made it when. */
async function notesOf({ ctx, caller }: Download, { filter, zones }: Search, { names }: Labels) {
  const { from, to, at, hour, q, status, channel, kind, flagged, needsReview } = filter;
  const zone = zones[filter.buildingId ?? caller.buildingIds[0] ?? ''] ?? Object.values(zones)[0] ?? 'UTC';
  const moment = (instant: number) =>
    `${localTime(zoneOffsets(zone), instant).format('D MMM YYYY, HH:mm')} (${zone})`;
  const date = (day: string) => localTime(() => 0, Date.parse(day)).format('D MMM YYYY');
  const [host] = filter.hostUserId
    ? await findUsersEver(ctx.db.read, caller.accountId, [filter.hostUserId])
    : [];
  const ids = [filter.buildingId, filter.entryPointId, ...(filter.visitorTypeId?.split(',') ?? [])];
  const parts = [
    from && from === to
      ? date(from)
      : [from && `From ${date(from)}`, to && `to ${date(to)}`].filter(Boolean).join(' '),
    at && `Inside on ${moment(Date.parse(at))}`,
    hour !== undefined && `Arrived from ${hour}:00 to ${hour}:59`,
    ...new Set(ids.map((id) => names.get(id ?? ''))),
    host && `Host: ${host.name}`,
    status && (status === 'onSite' ? 'On site or held' : STATUSES[status]),
    channel && CHANNELS[channel],
    kind && KINDS[kind],
    flagged !== undefined && (flagged ? 'Flagged' : 'Not flagged'),
    needsReview !== undefined && (needsReview ? 'To review' : 'Nothing to review'),
    q && `Matching “${q}”`,
  ].filter(Boolean);
  return [
    parts.length > 0 ? parts.join('  ·  ') : 'All dates',
    `Exported by ${caller.name} on ${moment(ctx.now())}. Times are each building's own.`,
  ];
}

export async function exportVisits(download: Download, format: 'csv' | 'pdf', filter: VisitFilter) {
  const { ctx, caller } = download;
  const config = await configurationOf(ctx, caller);
  const search = searchOf(config, caller, filter);
  const labels = labelsOf(config);
  const pdf =
    format === 'pdf'
      ? { letterhead: await letterheadOf(download), notes: await notesOf(download, search, labels) }
      : null;
  return sendFile<VisitsOrder, number>(download, {
    maker: new URL('./visits.worker.ts', import.meta.url),
    order: { search, labels, pdf },
    name: ['visits', ...new Set([filter.from, filter.to])].filter(Boolean).join('_'),
    format,
    approve(rows) {
      if (pdf && rows > MAX_PDF_ROWS) {
        const message = `A PDF holds at most ${MAX_PDF_ROWS.toLocaleString('en')} visits, and more match. Choose fewer days, or export a CSV.`;
        throw new HttpError(400, 'too_many_rows', message);
      }
    },
  });
}
