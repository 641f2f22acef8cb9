import type { EmergencyTemplate } from '../buildings/index.ts';
import type { Language } from '../common/index.ts';

const EVACUATE = {
  en: 'Leave the building now by the nearest exit.',
  es: 'Salga ahora del edificio por la salida más cercana.',
  fr: 'Quittez le bâtiment maintenant par la sortie la plus proche.',
  de: 'Verlassen Sie das Gebäude sofort durch den nächsten Ausgang.',
  zh: '请立即从最近的出口撤离大楼。',
  ar: 'غادر المبنى الآن من أقرب مخرج.',
};
const FIRE = {
  en: 'Fire. Leave now by the nearest exit. Do not use the lifts.',
  es: 'Incendio. Salga ya por la salida más cercana. No use los ascensores.',
  fr: 'Incendie. Sortez par la sortie la plus proche. Ne prenez pas les ascenseurs.',
  de: 'Feuer. Gehen Sie sofort zum nächsten Ausgang. Keine Aufzüge benutzen.',
  zh: '发生火灾。请立即从最近的出口撤离，勿乘电梯。',
  ar: 'حريق. غادر الآن من أقرب مخرج. لا تستخدم المصاعد.',
};
const SHELTER = {
  en: 'Stay inside, away from doors and windows. Wait for the all-clear.',
  es: 'Quédese dentro, lejos de puertas y ventanas. Espere el aviso de fin de alerta.',
  fr: "Restez à l'intérieur, loin des portes et des fenêtres. Attendez la fin de l'alerte.",
  de: 'Bleiben Sie drinnen, fern von Türen und Fenstern. Warten Sie auf die Entwarnung.',
  zh: '请留在室内，远离门窗，等待警报解除。',
  ar: 'ابقَ في الداخل بعيدًا عن الأبواب والنوافذ، وانتظر إعلان زوال الخطر.',
};

export const DEFAULT_MESSAGE = EVACUATE.en;

/** Offered in every building, after its own. */
export const BUILT_IN_TEMPLATES: EmergencyTemplate[] = [
  { name: 'Fire', message: FIRE.en, evacuate: true },
  { name: 'Evacuate', message: EVACUATE.en, evacuate: true },
  { name: 'Stay inside', message: SHELTER.en, evacuate: false },
];

/** Fire comes first, since whoever is in a hurry sends the first. A building's own replaces a built-in of its name. */
export function templatesOnOffer(own: EmergencyTemplate[]): EmergencyTemplate[] {
  const usual = BUILT_IN_TEMPLATES.map(
    (builtIn) => own.find(({ name }) => name.toLowerCase() === builtIn.name.toLowerCase()) ?? builtIn,
  );
  return [...new Set([...usual, ...own])];
}

/** A built-in message in the reader's language. Staff's own words stay as they were written. */
export function messageIn(language: Language, message: string): string {
  return [EVACUATE, FIRE, SHELTER].find(({ en }) => en === message)?.[language] ?? message;
}
