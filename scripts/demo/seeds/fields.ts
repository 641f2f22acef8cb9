import type { Field } from '@visitor-sign/core/fields';
import type { Api } from '../../harness/api.ts';

export async function seedFields(api: Api) {
  const add = (field: object) => api.post<Field>('fields', field);
  const yesOrNo = { kind: 'radio', options: ['Yes', 'No'], required: true };
  return {
    purpose: await add({
      label: 'Purpose of visit',
      kind: 'dropdown',
      options: ['Meeting', 'Product demonstration', 'Training', 'Audit'],
      required: true,
      translations: {
        es: { label: 'Motivo de la visita', options: ['Reunión', 'Demostración', 'Formación', 'Auditoría'] },
        fr: { label: 'Objet de la visite', options: ['Réunion', 'Démonstration', 'Formation', 'Audit'] },
        de: { label: 'Grund des Besuchs', options: ['Besprechung', 'Vorführung', 'Schulung', 'Audit'] },
        zh: { label: '来访目的', options: ['会议', '产品演示', '培训', '审计'] },
        ar: { label: 'الغرض من الزيارة', options: ['اجتماع', 'عرض منتج', 'تدريب', 'تدقيق'] },
      },
    }),
    car: await add({ label: 'Car registration', keepOutOfAlerts: true }),
    areas: await add({
      label: 'Where will you work?',
      kind: 'multi',
      options: ['Offices', 'Workshop', 'Test lab', 'Roof'],
      required: true,
    }),
    job: await add({ label: 'Describe the job', kind: 'essay', askEveryVisit: true }),
    hotWork: await add({
      ...yesOrNo,
      label: 'Will you weld, grind or use a flame?',
      rules: [
        { option: 'Yes', action: 'hold', message: 'Hot work needs a permit. Someone will bring you one.' },
      ],
    }),
    fever: await add({
      ...yesOrNo,
      label: 'Have you had a fever in the last 48 hours?',
      rules: [{ option: 'Yes', action: 'deny', message: 'Please call your host to find another day.' }],
    }),
  };
}

export type Fields = Awaited<ReturnType<typeof seedFields>>;
