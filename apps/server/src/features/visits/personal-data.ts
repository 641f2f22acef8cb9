import { answerValues } from '@visitor-sign/core/forms';
import { toIso } from '@visitor-sign/core/time';
import { MAY_STILL_BE_INSIDE } from '@visitor-sign/core/visits';
import type { Sql } from '../../db/tables.ts';
import { buildings, formAsSeen } from '../configuration/index.ts';
import {
  deletePerson,
  findPeople,
  type PersonalData,
  type Reading,
  updatePerson,
  visitIdsOf,
} from '../people/index.ts';
import { listEvents } from './events.repository.ts';
import { anonymise, listByIds, remainsOf } from './of-person.repository.ts';
import { type StoredVisit, toVisit } from './visits.model.ts';

async function describe({ ctx, config, attach }: Reading, visit: StoredVisit) {
  const { read } = ctx.db;
  const { id, day, photoFile, signatureFile } = visit;
  const form = await formAsSeen(read, config, visit);
  const { photoUrl: _photo, signatureUrl: _signature, agreementVersions, ...shown } = toVisit(config, visit);
  return {
    ...shown,
    buildingName: config.find(buildings, visit.buildingId)?.name,
    answers: Object.entries(visit.answers).map(([fieldId, answer]) => ({
      question: form?.fields.find((field) => field.id === fieldId)?.label,
      answer: answerValues(answer),
    })),
    agreements: (form?.agreements ?? [])
      .filter((agreement) => agreement.id in agreementVersions)
      .map(({ title, version, body }) => ({ title, version, body })),
    photo: photoFile && attach(photoFile, `photos/${day}-${id}`),
    signature: signatureFile && attach(signatureFile, `signatures/${day}-${id}`),
    events: (await listEvents(read, visit.accountId, [id])).map(({ kind, at }) => ({ kind, at: toIso(at) })),
  };
}

/** A person goes with their last visit. One whose only signature has gone is asked to sign again. */
async function afterLosing(sql: Sql, accountId: string, personId: string, lostSignature: boolean) {
  const { visited, signed } = await remainsOf(sql, personId);
  if (!visited) return deletePerson(sql, personId);
  const [person] = lostSignature && !signed ? await findPeople(sql, accountId, 'id', personId) : [];
  if (person) await updatePerson(sql, { ...person, agreementVersions: {} });
}

export const personalData: PersonalData = {
  async gather(reading, subject) {
    const visits = await listByIds(reading.ctx.db.read, visitIdsOf(subject));
    visits.sort((a, b) => a.inAt - b.inAt);
    return { visits: await Promise.all(visits.map((visit) => describe(reading, visit))) };
  },

  async needed(ctx, sql, { visits }) {
    const since = ctx.now() - MAY_STILL_BE_INSIDE;
    const recent = visits.filter(({ outAt }) => outAt === null || outAt > since).map(({ id }) => id);
    return (await listByIds(sql, recent))
      .filter(
        ({ outAt, signedOutBy, needsReview }) => outAt === null || (signedOutBy === 'auto' && needsReview),
      )
      .map(({ id, outAt }) => ({ id, reason: outAt === null ? 'onSite' : 'mayBeInside' }));
  },

  async erase({ ctx, tx: { sql }, discard }, subject) {
    const visits = await listByIds(sql, visitIdsOf(subject));
    await anonymise(sql, visitIdsOf(subject));
    for (const file of visits.flatMap(({ photoFile, signatureFile }) => [photoFile, signatureFile]))
      if (file) discard(ctx.files.path(file));
    for (const [personId, own] of Map.groupBy(visits, (visit) => visit.personId))
      if (personId)
        await afterLosing(
          sql,
          subject.accountId,
          personId,
          own.some((visit) => visit.signatureFile),
        );
  },
};
