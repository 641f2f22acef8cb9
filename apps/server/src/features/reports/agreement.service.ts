import { translated } from '@visitor-sign/core/common';
import { localTime } from '@visitor-sign/core/time';
import { notFound } from '../../http/errors.ts';
import { findVersion } from '../agreements/index.ts';
import { buildings, configurationOf, entryPoints } from '../configuration/index.ts';
import { readSignature, readVisit } from '../visits/index.ts';
import { type Download, letterheadOf, printablePicture, sendPdf } from './download.service.ts';

/** The version that the visitor agreed to, in the language in which they read it. */
export async function sendSignedCopy(download: Download, visitId: string, agreementId: string) {
  const { ctx, caller } = download;
  const visit = await readVisit(ctx.db.read, caller, visitId);
  const version = new Map(Object.entries(visit.agreementVersions)).get(agreementId);
  const agreement = version && (await findVersion(ctx.db.read, agreementId, version));
  if (!agreement || agreement.accountId !== caller.accountId) throw notFound('agreement of this visit');

  const config = await configurationOf(ctx, caller);
  const building = config.find(buildings, visit.buildingId);
  const door = config.find(entryPoints, visit.entryPointId);
  const when = localTime(config.offsetsOf(visit.buildingId), visit.inAt).format('D MMMM YYYY, HH:mm');
  const signature = await readSignature(ctx, visit);
  const how = !signature ? 'Agreed without a signature' : 'text' in signature ? 'Signed by typing' : 'Signed';
  const copy = {
    title: translated(agreement, 'title', visit.language),
    body: translated(agreement, 'body', visit.language),
    language: visit.language,
    diagram: await printablePicture(ctx, agreement.diagramUrl, 1600),
    signature,
    facts: [
      // The mark keeps a right-to-left name on the signature's side of the page.
      `\u200e${[visit.name ?? 'No name is kept', visit.company].filter(Boolean).join(', ')}`,
      `${how} on ${when} (${building?.timezone})`,
      `At ${building?.name}, ${door?.name}`,
      `Version ${agreement.version}${agreement.videoUrl ? ', shown with a video' : ''}`,
      `Visit ${visit.id}`,
    ],
  };
  return sendPdf(download, `agreement-${visit.day}`, { letterhead: await letterheadOf(download), copy });
}
