import { defineStrings } from '@/i18n';

export const strings = defineStrings({
  en: {
    pin: 'PIN',
    empty: 'Type your PIN.',
    wrong: 'That PIN is not right. Try again.',
    locked: 'Too many wrong tries. Try again in {seconds} s.',
  },
  es: {
    pin: 'PIN',
    empty: 'Escriba su PIN.',
    wrong: 'Ese PIN no es correcto. Reinténtelo.',
    locked: 'Demasiados intentos fallidos. Reinténtelo en {seconds} s.',
  },
  fr: {
    pin: 'Code PIN',
    empty: 'Saisissez votre code PIN.',
    wrong: 'Ce code PIN est incorrect. Réessayez.',
    locked: 'Trop d’essais incorrects. Réessayez dans {seconds} s.',
  },
  de: {
    pin: 'PIN',
    empty: 'Geben Sie Ihre PIN ein.',
    wrong: 'Diese PIN stimmt nicht. Versuchen Sie es erneut.',
    locked: 'Zu viele Fehlversuche. Versuchen Sie es in {seconds} s erneut.',
  },
  zh: {
    pin: 'PIN',
    empty: '请输入 PIN。',
    wrong: 'PIN 不正确，请重试。',
    locked: '错误次数过多，请在 {seconds} 秒后重试。',
  },
  ar: {
    pin: 'الرقم السري',
    empty: 'اكتب رقمك السري.',
    wrong: 'الرقم السري غير صحيح. حاول مجددًا.',
    locked: 'محاولات خاطئة كثيرة. حاول بعد {seconds} ث.',
  },
});
