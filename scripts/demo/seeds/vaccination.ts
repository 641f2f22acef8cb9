import type { Api } from '../../harness/api.ts';
import type { Place } from './buildings.ts';

/** It takes the date alone, since a trust list must come from its publisher. The editor has sample codes. */
export async function seedVaccination(api: Api, { building }: Place) {
  const words = (name: string, vaccMessage: string) => ({ name, vaccMessage });
  await api.post('visitor-types', {
    buildingId: building.id,
    order: 10,
    ...words(
      'Clinic visit',
      'The clinic needs a dose from the last year. Reception can arrange a video call.',
    ),
    company: 'off',
    vaccCheck: true,
    vaccToleranceDays: 365,
    vaccTrust: 'date',
    translations: {
      es: words('Visita a la clínica', 'La clínica exige una dosis del último año. Hable con recepción.'),
      fr: words('Visite à la clinique', 'La clinique exige une dose de moins d’un an. Voyez l’accueil.'),
      de: words('Klinikbesuch', 'Die Klinik verlangt eine Impfung aus den letzten zwölf Monaten.'),
      zh: words('诊所探访', '诊所要求一年内的接种记录。请联系前台。'),
      ar: words('زيارة العيادة', 'تشترط العيادة جرعة خلال السنة الأخيرة. يُرجى مراجعة الاستقبال.'),
    },
  });
}
