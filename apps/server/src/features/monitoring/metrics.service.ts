import { type DeviceReport, isSilent } from '@visitor-sign/core/kiosks';
import { Counter, collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import manifest from '../../../package.json' with { type: 'json' };
import { freeBytes } from '../../adapters/disk.ts';
import type { Context } from '../../context.ts';
import { backupStateOf } from '../backups/index.ts';
import { unlessDatabaseDown } from './health.service.ts';
import { readCounts } from './monitoring.repository.ts';

const BUCKETS = [0.005, 0.025, 0.1, 0.25, 1, 5];
/** Gauges that are named like counters, which Prometheus's own checker refuses. */
const MISNAMED = ['handles', 'requests', 'resources'].map((what) => `nodejs_active_${what}_total`);

/** Made anew for each scrape, so that a figure which cannot be read is missing and not stale. */
async function readState(ctx: Context, sockets: number): Promise<Registry> {
  const registry = new Registry();
  const gauge = (name: string, help: string, labelNames: string[] = []) =>
    new Gauge({ name: `visitor_sign_${name}`, help, labelNames, registers: [registry] });
  const now = ctx.now();

  gauge('info', 'The version and the database', ['version', 'database'])
    .labels(manifest.version, ctx.db.engine)
    .set(1);
  gauge('sockets', 'Open live connections to this process').set(sockets);
  const free = gauge('disk_free_bytes', "Free space on a folder's disk", ['folder']);
  for (const [folder, path] of Object.entries({
    data: ctx.settings.dataFolder,
    backups: ctx.settings.backupFolder,
  })) {
    const bytes = await freeBytes(path).catch(() => null);
    if (bytes !== null) free.set({ folder }, bytes);
  }

  const read = await unlessDatabaseDown(ctx, Promise.all([readCounts(ctx.db.read, now), backupStateOf(ctx)]));
  gauge('database_up', 'Whether the database answers').set(read ? 1 : 0);
  if (!read) return registry;
  const [{ messages, kiosks, emergencies }, { last, failure, overdue }] = read;

  const lastAt = last ? Date.parse(last.at) : 0;
  gauge('backup_last_timestamp_seconds', 'When the latest daily backup was made, or 0').set(lastAt / 1000);
  gauge('backup_size_bytes', 'The size of the latest daily backup').set(last?.bytes ?? 0);
  gauge('backup_failed', 'Whether the latest attempt at a backup failed').set(failure ? 1 : 0);
  gauge('backup_overdue', 'Whether no daily backup has been made for over a day').set(overdue ? 1 : 0);

  const unsent = gauge('messages', 'Messages that are due and have not arrived', ['status', 'channel']);
  for (const { status, channel, count } of messages) unsent.set({ status, channel }, count);
  const dueTimes = messages.filter(({ status }) => status === 'queued').map(({ oldestDueAt }) => oldestDueAt);
  gauge('message_delay_seconds', 'How long the oldest queued message has been due').set(
    (now - Math.min(now, ...dueTimes)) / 1000,
  );

  const silent = kiosks.filter(({ lastSeenAt }) => isSilent(lastSeenAt ?? 0, now)).length;
  const paired = gauge('kiosks', 'Paired kiosks, by whether they were heard from in three minutes', [
    'state',
  ]);
  paired.set({ state: 'in_touch' }, kiosks.length - silent);
  paired.set({ state: 'silent' }, silent);
  const held = gauge('kiosk_records', 'Records that kiosks last said they still hold', ['state']);
  for (const { device } of kiosks) {
    const { queueLength = 0, parked = 0 }: DeviceReport = JSON.parse(device);
    held.inc({ state: 'queued' }, queueLength);
    held.inc({ state: 'refused' }, parked);
  }
  gauge('emergencies_running', 'Emergencies and drills that have not ended').set(emergencies);
  return registry;
}

export type Metrics = ReturnType<typeof createMetrics>;

export function createMetrics(ctx: Context, countSockets: () => number) {
  const register = new Registry();
  collectDefaultMetrics({ register });
  for (const name of MISNAMED) register.removeSingleMetric(name);
  const requests = new Counter({
    name: 'visitor_sign_requests_total',
    help: 'Answered requests',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  const durations = new Histogram({
    name: 'visitor_sign_request_duration_seconds',
    help: 'How long requests took',
    labelNames: ['method', 'route'],
    buckets: BUCKETS,
    registers: [register],
  });
  return {
    observe({ status, ...labels }: { method: string; route: string; status: number }, seconds: number) {
      requests.inc({ ...labels, status });
      durations.observe(labels, seconds);
    },
    read: async () => Registry.merge([await readState(ctx, countSockets()), register]).metrics(),
  };
}
