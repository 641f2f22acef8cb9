import { defineStrings } from '@/i18n';

export const strings = defineStrings({
  en: {
    title: 'Privacy notice',
    kept: {
      one: 'Your details are removed {count} day after your visit.',
      other: 'Your details are removed {count} days after your visit.',
    },
    keptYears: {
      one: 'Your details are removed {count} year after your visit.',
      other: 'Your details are removed {count} years after your visit.',
    },
    notLoaded: 'The notice could not be loaded. Check your connection.',
  },
  es: {
    title: 'Aviso de privacidad',
    kept: {
      one: 'Sus datos se eliminan {count} día después de su visita.',
      other: 'Sus datos se eliminan {count} días después de su visita.',
    },
    keptYears: {
      one: 'Sus datos se eliminan {count} año después de su visita.',
      other: 'Sus datos se eliminan {count} años después de su visita.',
    },
    notLoaded: 'No se pudo cargar el aviso. Compruebe su conexión.',
  },
  fr: {
    title: 'Avis de confidentialité',
    kept: {
      one: 'Vos données sont supprimées {count} jour après votre visite.',
      other: 'Vos données sont supprimées {count} jours après votre visite.',
    },
    keptYears: {
      one: 'Vos données sont supprimées {count} an après votre visite.',
      other: 'Vos données sont supprimées {count} ans après votre visite.',
    },
    notLoaded: 'L’avis n’a pas pu être chargé. Vérifiez votre connexion.',
  },
  de: {
    title: 'Datenschutzhinweis',
    kept: {
      one: 'Ihre Angaben werden {count} Tag nach Ihrem Besuch gelöscht.',
      other: 'Ihre Angaben werden {count} Tage nach Ihrem Besuch gelöscht.',
    },
    keptYears: {
      one: 'Ihre Angaben werden {count} Jahr nach Ihrem Besuch gelöscht.',
      other: 'Ihre Angaben werden {count} Jahre nach Ihrem Besuch gelöscht.',
    },
    notLoaded: 'Der Hinweis konnte nicht geladen werden. Prüfen Sie Ihre Verbindung.',
  },
  zh: {
    title: '隐私声明',
    kept: { other: '您的信息将在到访结束 {count} 天后删除。' },
    keptYears: { other: '您的信息将在到访结束 {count} 年后删除。' },
    notLoaded: '无法加载声明，请检查网络连接。',
  },
  ar: {
    title: 'إشعار الخصوصية',
    kept: {
      one: 'تُحذف بياناتك بعد يوم واحد من زيارتك.',
      two: 'تُحذف بياناتك بعد يومين من زيارتك.',
      few: 'تُحذف بياناتك بعد {count} أيام من زيارتك.',
      many: 'تُحذف بياناتك بعد {count} يومًا من زيارتك.',
      other: 'تُحذف بياناتك بعد {count} يوم من زيارتك.',
    },
    keptYears: {
      one: 'تُحذف بياناتك بعد سنة واحدة من زيارتك.',
      two: 'تُحذف بياناتك بعد سنتين من زيارتك.',
      few: 'تُحذف بياناتك بعد {count} سنوات من زيارتك.',
      many: 'تُحذف بياناتك بعد {count} سنة من زيارتك.',
      other: 'تُحذف بياناتك بعد {count} سنة من زيارتك.',
    },
    notLoaded: 'تعذّر تحميل الإشعار. تحقّق من اتصالك.',
  },
});
