import { type FlowState, stepsOf } from '../flow/index.ts';
import type { ReturningMatch } from '../visits/index.ts';
import type { EarlierVisit } from './door.schema.ts';

const detailsPosition = (state: FlowState): number =>
  Math.max(
    0,
    stepsOf(state).findIndex(({ kind }) => kind === 'details'),
  );

/** A fresh flow at its details step, filled in from the visit that `token` proves. Nothing is masked. */
export function rememberedFlow(fresh: FlowState, earlier: EarlierVisit, token: string): FlowState {
  const { person, host, answers, agreementVersions } = earlier;
  const match: ReturningMatch = {
    token,
    name: person.name,
    company: person.company,
    maskedEmail: null,
    maskedPhone: null,
    answers,
    maskedFieldIds: [],
    agreementVersions,
  };
  const form = fresh.form ?? fresh.setup.forms.find(({ type }) => type.id === earlier.visitorTypeId) ?? null;
  const state = { ...fresh, form, visitor: { ...fresh.visitor, match, draft: { person, host, answers } } };
  return { ...state, at: detailsPosition(state) };
}
