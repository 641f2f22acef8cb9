import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { EntryPoint } from '@visitor-sign/core/buildings';
import { BROTHER_ROLLS } from '@visitor-sign/core/printers';
import type { VisitorTypeRecord } from '@visitor-sign/core/visitor-types';
import sharp from 'sharp';
import { readBrotherJob } from '../../../apps/server/src/testing/labels.ts';
import { startPrinter } from '../../../apps/server/src/testing/printer.ts';
import type { Api } from '../../harness/api.ts';

/** Gives the lobby a stand-in Brother on loopback, which puts what it is sent into `folder` as pictures. */
export async function seedPrinting(api: Api, lobby: EntryPoint, folder: string) {
  await mkdir(folder, { recursive: true });
  let count = 0;
  const save = async (job: Buffer) => {
    const { width, height, dots } = readBrotherJob(job);
    const greys = dots.map((dot) => (dot ? 0 : 255));
    // A badge leaves the printer on its side.
    const turn = height === BROTHER_ROLLS['62'].along ? -90 : 0;
    await sharp(greys, { raw: { width, height, channels: 1 } })
      .rotate(turn)
      .toFile(join(folder, `${++count}.png`));
  };
  const printer = await startPrinter(({ bytes }) => {
    printer.jobs.length = 0;
    save(bytes).catch(() => console.log('The stand-in printer takes only Brother jobs on 62 mm tape.'));
  });

  await api.patch(`entry-points/${lobby.id}`, { printerHost: printer.host });
  for (const type of await api.list<VisitorTypeRecord>(`visitor-types?buildingId=${lobby.buildingId}`)) {
    const slips = type.name === 'Contractor' && { gateSlip: 'both', slipFieldIds: type.fieldIds.slice(0, 2) };
    const badgeLayout = type.photo ? 'classic' : 'nameFirst';
    await api.patch(`visitor-types/${type.id}`, { badge: true, badgeLayout, ...slips });
  }
}
