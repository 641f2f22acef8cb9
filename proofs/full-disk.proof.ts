import assert from 'node:assert/strict';
import { appendFileSync, mkdtempSync, rmdirSync, rmSync, statfsSync, truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Visit } from '@visitor-sign/core/visits';
import sharp from 'sharp';
import { type Figure, timed } from '../bench/support/figure.ts';
import { MailSink } from '../scripts/harness/mail-sink.ts';
import { ServerProcess } from '../scripts/harness/server-process.ts';
import { seedSite } from '../scripts/harness/site.ts';
import { run, runOrFail } from '../scripts/lib/run.ts';
import { Ledger } from './support/ledger.ts';

const ROUNDS = 6;
const REFUSALS_A_ROUND = 20;

/** A small file system in memory. Mounting it needs root, on Linux. */
async function smallDisk() {
  const folder = mkdtempSync(join(tmpdir(), 'visitor-sign-disk-'));
  const ballast = join(folder, 'ballast');
  await runOrFail(['mount', '-t', 'tmpfs', '-o', 'size=64m', 'tmpfs', folder]);
  return {
    folder,
    fill(leaveBytes: number) {
      const { bavail, bsize } = statfsSync(folder);
      try {
        appendFileSync(ballast, Buffer.alloc(Math.max(0, bavail * bsize - leaveBytes)));
      } catch (error) {
        // The server has taken some of the room meanwhile, and the disk is full all the same.
        if ((error as NodeJS.ErrnoException).code !== 'ENOSPC') throw error;
      }
    },
    makeRoom: () => truncateSync(ballast),
    async [Symbol.asyncDispose]() {
      rmSync(ballast, { force: true });
      await run(['umount', folder]);
      rmdirSync(folder);
    },
  };
}

export async function measure(): Promise<Figure[]> {
  await using disk = await smallDisk();
  await using mail = await MailSink.open();
  await using server = await ServerProcess.launch({
    SMTP_URL: mail.url,
    VISITOR_SIGN_DATA: join(disk.folder, 'data'),
  });
  const site = await seedSite(server.setupUrl);
  const { api } = site;
  await api.patch(`visitor-types/${site.visitorType.id}`, { photo: 'optional' });
  using ledger = await Ledger.open(site, { kiosks: 3, hosts: 500 });
  const picture = sharp({ create: { width: 480, height: 480, channels: 3, background: 'teal' } });
  const photo = (await picture.jpeg().toBuffer()).toString('base64');

  let refused = 0;
  const recoveries: number[] = [];
  for (let round = 0; round < ROUNDS; round++) {
    // The room that is left decides which write meets the end of the disk.
    disk.fill(round * 150_000);
    for (let tries = 0; refused < (round + 1) * REFUSALS_A_ROUND; tries++) {
      assert(tries < 3000, 'The disk never filled');
      await ledger.atKiosk();
      const answer = await ledger.atDesk(tries % 3 === 0 ? { photo } : {});
      if (answer.status === 201) continue;
      assert.deepEqual(answer, { status: 507, code: 'disk_full' }, server.output.slice(-3000));
      refused += 1;
    }
    // In every other round it must also start again with no room.
    if (round % 2 === 1) {
      await server.kill();
      disk.fill(0);
      await server.start();
    }
    const inside = new Set((await api.list<Visit>('visits?status=onSite')).map(({ id }) => id));
    assert(ledger.acknowledged.isSubsetOf(inside), 'The on-site list is not whole while the disk is full');

    disk.makeRoom();
    assert.equal((await ledger.atDesk({ photo })).status, 201);
    recoveries.push(await timed(() => ledger.tabletsUpToDate()));
  }

  const figures = await ledger.audit(mail);
  const withPhoto = (await api.list<Visit>('visits')).filter((visit) => visit.photoUrl);
  assert(withPhoto.length >= ROUNDS);
  for (const { id } of withPhoto)
    await sharp(await (await api.send('GET', `visits/${id}/photo`)).bytes()).stats();
  return [
    { name: 'Times that the disk filled', value: ROUNDS, unit: '' },
    { name: 'Sign-ins refused as disk_full', value: refused, unit: '' },
    { name: 'Photos, all whole', value: withPhoto.length, unit: '' },
    {
      name: 'From room to the last kiosk caught up, at most',
      value: Math.max(...recoveries) / 1000,
      unit: 's',
    },
    ...figures,
  ];
}
