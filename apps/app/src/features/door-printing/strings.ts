import { defineStrings } from '@/i18n';

export const strings = defineStrings({
  en: {
    badge: 'Badge not printed. Please ask at reception.',
    slip: 'Gate slip not printed. Please ask at reception.',
  },
  es: {
    badge: 'No se imprimió la credencial. Pregunte en recepción.',
    slip: 'No se imprimió el pase de puerta. Pregunte en recepción.',
  },
  fr: {
    badge: 'Badge non imprimé. Adressez-vous à l’accueil.',
    slip: 'Bon de passage non imprimé. Adressez-vous à l’accueil.',
  },
  de: {
    badge: 'Ausweis nicht gedruckt. Bitte fragen Sie am Empfang.',
    slip: 'Passierschein nicht gedruckt. Bitte fragen Sie am Empfang.',
  },
  zh: { badge: '访客证未打印，请联系前台。', slip: '出入单未打印，请联系前台。' },
  ar: {
    badge: 'لم تُطبع البطاقة. يُرجى مراجعة الاستقبال.',
    slip: 'لم تُطبع قسيمة البوابة. يُرجى مراجعة الاستقبال.',
  },
});
