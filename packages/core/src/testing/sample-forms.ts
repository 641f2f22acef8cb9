import { agreementInput } from '../agreements/index.ts';
import { fieldInput } from '../fields/index.ts';
import { visitorTypeInput } from '../visitor-types/index.ts';

const meta = (id: string) => ({ id, accountId: 'acc', createdAt: '2027-01-01T00:00:00Z' });

export const sampleField = (id: string, input = {}) => ({
  ...fieldInput.parse({ label: id, ...input }),
  ...meta(id),
});

export const sampleAgreement = (id: string, version = 1, input = {}) => ({
  ...agreementInput.parse({ title: id, body: `The text of ${id}.`, ...input }),
  ...meta(id),
  version,
});

export const sampleForm = ({ id = 'guest', fields = [], agreements = [], ...type }: any = {}) => ({
  version: `${id}-v1`,
  type: { ...visitorTypeInput.parse({ buildingId: 'hq', name: id, ...type }), ...meta(id) },
  fields,
  agreements,
});

/** Ana Costa, as the server gives her to someone who has typed her e-mail address. */
export const sampleMatch = (match = {}) => ({
  token: 'ana-token',
  name: 'Ana Costa',
  company: 'Acme',
  maskedEmail: null,
  maskedPhone: '•••• 23',
  answers: {},
  maskedFieldIds: [],
  agreementVersions: {},
  ...match,
});

const yesOrNo = (id: string, rule: object, input = {}) =>
  sampleField(id, { kind: 'radio', options: ['Yes', 'No'], rules: [{ option: 'Yes', ...rule }], ...input });

/** A "Yes" holds, denies by name, and denies without a name. */
export const screeningFields = [
  yesOrNo('tools', {
    action: 'hold',
    message: 'Tools need a permit.',
    translations: { es: { message: 'Hace falta un permiso.' } },
  }),
  yesOrNo('press', { action: 'deny', message: 'No press today.' }, { checkOnly: false }),
  yesOrNo('fever', { action: 'deny', message: 'Come back when you are well.' }),
];
