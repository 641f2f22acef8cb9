import type { Label } from '../badges/index.ts';
import type { Field } from '../fields/index.ts';
import { type Answers, answerValues } from '../forms/index.ts';
import { localTime, type OffsetAt } from '../time/index.ts';
import type { VisitorType } from '../visitor-types/index.ts';
import { writeCode } from '../visits/index.ts';
import type { LabelKind } from './jobs.schema.ts';

/** What labels say of a visit. */
export interface PrintedVisit {
  id: string;
  name: string;
  company: string | null;
  hostName: string | null;
  answers: Answers;
  inAt: number;
  outAt: number | null;
}

export interface LabelSource extends Pick<Label, 'accountName' | 'logo'> {
  visit: PrintedVisit;
  photo: Uint8Array | null;
  type: Pick<VisitorType, 'name' | 'badgeLayout' | 'slipFieldIds'>;
  fields: readonly Pick<Field, 'id' | 'label' | 'checkOnly'>[];
  entryPointName: string;
  offsetAt: OffsetAt;
}

export function labelOf(kind: LabelKind, source: LabelSource): Label {
  const { visit, type, accountName, logo, photo } = source;
  const { name, company, hostName, inAt, outAt } = visit;
  const shared = { accountName, logo, typeName: type.name, name, company };
  const code = writeCode({ kind: 'visit', value: visit.id });
  const shown = (at: number, format: string) => localTime(source.offsetAt, at).format(format);
  if (kind === 'badge') {
    const date = shown(inAt, 'ddd D MMM YYYY');
    return { ...shared, kind, layout: type.badgeLayout, date, hostName, photo, code };
  }

  const leaving = kind === 'signOutSlip';
  const time = (at: number | null) => (at === null ? null : shown(at, 'HH:mm, D MMM YYYY'));
  const rows = [
    { label: 'Signed in', value: time(inAt) },
    { label: 'Signed out', value: leaving ? time(outAt) : null },
    { label: 'Entry point', value: source.entryPointName },
    { label: 'Host', value: hostName },
    ...source.fields
      .filter(({ id, checkOnly }) => type.slipFieldIds.includes(id) && !checkOnly)
      .map(({ id, label }) => ({ label, value: answerValues(visit.answers[id]).join(', ') })),
  ];
  return {
    ...shared,
    kind: 'slip',
    title: leaving ? 'Exit slip' : 'Entry slip',
    rows: rows.flatMap(({ label, value }) => (value ? { label, value } : [])),
    code: leaving ? null : code,
  };
}
