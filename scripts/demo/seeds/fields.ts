import type { Field } from '@visitor-sign/core/fields';
import type { Api } from '../../harness/api.ts';
import { inFiveLanguages } from './translations.ts';

const YES_OR_NO = [
  ['Sí', 'No'],
  ['Oui', 'Non'],
  ['Ja', 'Nein'],
  ['是', '否'],
  ['نعم', 'لا'],
];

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
    car: await add({
      label: 'Car registration',
      keepOutOfAlerts: true,
      translations: inFiveLanguages({
        label: ['Matrícula del coche', 'Immatriculation', 'Kfz-Kennzeichen', '车牌号', 'رقم لوحة السيارة'],
      }),
    }),
    areas: await add({
      label: 'Where will you work?',
      kind: 'multi',
      options: ['Offices', 'Workshop', 'Test lab', 'Roof'],
      translations: inFiveLanguages({
        label: [
          '¿Dónde va a trabajar?',
          'Où allez-vous travailler ?',
          'Wo werden Sie arbeiten?',
          '您将在哪里作业？',
          'أين ستعمل؟',
        ],
        options: [
          ['Oficinas', 'Taller', 'Laboratorio', 'Tejado'],
          ['Bureaux', 'Atelier', 'Laboratoire', 'Toit'],
          ['Büros', 'Werkstatt', 'Prüflabor', 'Dach'],
          ['办公室', '车间', '实验室', '屋顶'],
          ['المكاتب', 'الورشة', 'المختبر', 'السطح'],
        ],
      }),
      required: true,
    }),
    job: await add({
      label: 'Describe the job',
      kind: 'essay',
      askEveryVisit: true,
      translations: inFiveLanguages({
        label: [
          'Describa el trabajo',
          'Décrivez l’intervention',
          'Beschreiben Sie die Arbeit',
          '请描述作业内容',
          'صِف العمل',
        ],
      }),
    }),
    hotWork: await add({
      ...yesOrNo,
      label: 'Will you weld, grind or use a flame?',
      translations: inFiveLanguages({
        label: [
          '¿Va a soldar, amolar o usar llama?',
          'Allez-vous souder, meuler ou utiliser une flamme ?',
          'Werden Sie schweißen, schleifen oder mit Feuer arbeiten?',
          '是否进行焊接、打磨或明火作业？',
          'هل ستقوم باللحام أو الجلخ أو استخدام اللهب؟',
        ],
        options: YES_OR_NO,
      }),
      rules: [
        {
          option: 'Yes',
          action: 'hold',
          message: 'Hot work needs a permit. Someone will bring you one.',
          translations: inFiveLanguages({
            message: [
              'Necesita un permiso. Enseguida se lo traen.',
              'Il faut un permis de feu. On vous l’apporte.',
              'Dafür brauchen Sie eine Erlaubnis. Jemand bringt sie Ihnen.',
              '动火作业需要许可证，稍后会有人送来。',
              'يتطلب هذا العمل تصريحًا. سيحضره لك أحد الموظفين.',
            ],
          }),
        },
      ],
    }),
    fever: await add({
      ...yesOrNo,
      label: 'Have you had a fever in the last 48 hours?',
      translations: inFiveLanguages({
        label: [
          '¿Ha tenido fiebre en las últimas 48 horas?',
          'Avez-vous eu de la fièvre ces dernières 48 heures ?',
          'Hatten Sie in den letzten 48 Stunden Fieber?',
          '过去 48 小时内是否发烧？',
          'هل أُصبت بالحمى خلال آخر 48 ساعة؟',
        ],
        options: YES_OR_NO,
      }),
      rules: [
        {
          option: 'Yes',
          action: 'deny',
          message: 'Please call your host to find another day.',
          translations: inFiveLanguages({
            message: [
              'Llame a su anfitrión para buscar otro día.',
              'Appelez votre hôte pour convenir d’un autre jour.',
              'Bitte vereinbaren Sie telefonisch einen anderen Tag.',
              '请致电接待人另约时间。',
              'يُرجى الاتصال بمضيفك لتحديد يوم آخر.',
            ],
          }),
        },
      ],
    }),
  };
}

export type Fields = Awaited<ReturnType<typeof seedFields>>;
