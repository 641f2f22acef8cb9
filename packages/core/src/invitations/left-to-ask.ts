import type { Field } from '../fields/index.ts';
import { EMPTY_DRAFT, type FlowSetup, type FlowState, startFlow, stepsOf } from '../flow/index.ts';
import { answerPath, type Form, isRemembered, unsignedAgreements } from '../forms/index.ts';
import type { Prepared } from './visitor.schema.ts';

/** Such a question is about the day itself, or can turn someone away, so no earlier answer stands for it. */
export const isAskedAtDoor = (field: Field): boolean => !isRemembered(field) || field.rules.length > 0;

/** The part of a form that can be filled in beforehand. The invitation gives the host and the address. */
export function formAhead(form: Form): Form {
  // Someone with no camera can still do the rest, and have their photo taken at the door.
  const photo = form.type.photo === 'off' ? 'off' : 'optional';
  return {
    ...form,
    type: { ...form.type, host: 'off', email: 'off', vaccCheck: false, photo },
    fields: form.fields.filter((field) => !isAskedAtDoor(field)),
  };
}

/** The part of a form that the door must still ask. It keeps the whole form's version, by which the server checks. */
export function formLeft(form: Form, prepared: Prepared): Form {
  const { type } = form;
  const isSettled = (path: string) => prepared.settled.includes(path);
  const unless = (key: 'phone' | 'company') => (isSettled(`person.${key}`) ? 'off' : type[key]);
  const agreements = unsignedAgreements(form, prepared.agreementVersions);
  return {
    ...form,
    type: {
      ...type,
      host: 'off',
      email: 'off',
      phone: unless('phone'),
      company: unless('company'),
      signature: type.signature && (!prepared.signed || agreements.length > 0),
      photo: prepared.hasPhoto || (type.photo === 'optional' && isSettled('photo')) ? 'off' : type.photo,
    },
    fields: form.fields.filter((field) => isAskedAtDoor(field) || !isSettled(answerPath(field.id))),
    agreements,
  };
}

/** Optional questions alone are no reason to stop someone who is expected. */
export function asksDetails({ type, fields }: Form, { name }: Prepared): boolean {
  return (
    !name ||
    type.phone === 'required' ||
    type.company === 'required' ||
    fields.some((field) => field.required || isAskedAtDoor(field))
  );
}

/** The flow of an invited visitor at the door, which has no steps if nothing is left. */
export function startInvited(
  form: Form,
  prepared: Prepared,
  country: FlowSetup['country'],
  channel: FlowSetup['channel'] = 'kiosk',
): FlowState {
  const left = formLeft(form, prepared);
  const invited = { asksDetails: asksDetails(left, prepared), asksName: !prepared.vouched, ahead: false };
  const state = startFlow({ forms: [left], country, channel, recognises: false, invited });
  const draft = { ...EMPTY_DRAFT, person: { ...EMPTY_DRAFT.person, name: prepared.name ?? '' } };
  return { ...state, visitor: { ...state.visitor, draft, remember: prepared.remember } };
}

export const isAnythingLeft = (form: Form, prepared: Prepared): boolean =>
  stepsOf(startInvited(form, prepared, null)).length > 0;
