import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from '@visitor-sign/core/time';
import { unlessMissing } from '../adapters/disk.ts';

export const PARTIAL = '.partial';

const DAILY = /^daily-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d)Z\.tar\.gz$/;
const BEFORE_UPGRADE = /^before-upgrade-from-[\w-]+\.tar\.gz$/;

/** A time that can stand in a file's name on any system. */
export const timeName = (at: number): string => new Date(at).toISOString().replace(/:|\.\d+/g, '');

export const dailyName = (at: number): string => `daily-${timeName(at)}.tar.gz`;

/** One name for each version, so that an upgrade that fails again and again cannot fill the disk. */
export const upgradeName = (migration: string): string => `before-upgrade-from-${migration}.tar.gz`;

const namesIn = async (folder: string) => (await readdir(folder).catch(unlessMissing)) ?? [];

/** Latest first. One from the future was made by a wrong clock, and must not pass for today's. */
export async function listDaily(folder: string, now: number): Promise<{ file: string; at: number }[]> {
  return (await namesIn(folder))
    .filter((name) => DAILY.test(name))
    .map((name) => ({ file: join(folder, name), at: Date.parse(name.replace(DAILY, '$1:$2:$3Z')) }))
    .filter(({ at }) => at <= now + HOUR)
    .sort((a, b) => b.at - a.at);
}

async function removeOlder(folder: string, isMeant: (name: string) => boolean, than: number): Promise<void> {
  for (const file of (await namesIn(folder)).filter(isMeant).map((name) => join(folder, name)))
    if (((await stat(file).catch(unlessMissing))?.mtimeMs ?? than) < than) await rm(file, { force: true });
}

/** What a server left when it stopped in the middle of a backup. One in the making is written to all the time. */
export const removeAbandoned = (folder: string): Promise<void> =>
  removeOlder(folder, (name) => name.startsWith('.backup-') && name.endsWith(PARTIAL), Date.now() - HOUR);

/** One from before an upgrade goes with the daily ones of its age. No other file is touched. */
export async function keepLatest(folder: string, count: number, now: number): Promise<void> {
  const daily = await listDaily(folder, now);
  for (const { file } of daily.slice(count)) await rm(file, { force: true });
  const oldest = daily[count - 1];
  if (oldest) await removeOlder(folder, (name) => BEFORE_UPGRADE.test(name), oldest.at);
}
