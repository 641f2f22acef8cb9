import type { HostReply } from '@visitor-sign/core/host-replies';
import { defineStrings, useStrings } from '@/i18n';
import { Notice } from '@/ui';

const strings = defineStrings({
  en: {
    onMyWay: '{name} is on the way.',
    fiveMinutes: '{name} will be with you in about five minutes.',
    cannotCome: '{name} can’t come. Please ask at reception.',
  },
  es: {
    onMyWay: '{name} está en camino.',
    fiveMinutes: '{name} le atenderá en unos cinco minutos.',
    cannotCome: '{name} no puede venir. Pregunte en recepción.',
  },
  fr: {
    onMyWay: '{name} arrive.',
    fiveMinutes: '{name} vous rejoint dans environ cinq minutes.',
    cannotCome: '{name} ne peut pas venir. Veuillez vous adresser à l’accueil.',
  },
  de: {
    onMyWay: '{name} ist unterwegs.',
    fiveMinutes: '{name} ist in etwa fünf Minuten bei Ihnen.',
    cannotCome: '{name} kann nicht kommen. Bitte wenden Sie sich an den Empfang.',
  },
  zh: {
    onMyWay: '{name}正在过来。',
    fiveMinutes: '{name}大约五分钟后到。',
    cannotCome: '{name}无法前来，请咨询前台。',
  },
  ar: {
    onMyWay: '{name} في الطريق إليك.',
    fiveMinutes: 'لقاؤك مع {name} بعد نحو خمس دقائق.',
    cannotCome: 'يتعذّر على {name} الحضور. يُرجى مراجعة الاستقبال.',
  },
});

const LOOKS = {
  onMyWay: { tone: 'good', icon: 'check-circle' },
  fiveMinutes: { tone: 'good', icon: 'clock' },
  cannotCome: { tone: 'caution', icon: 'desk' },
} as const;

/** A host's answer, as the visitor reads it. */
export function HostReplyNote({ reply }: { reply: HostReply | null | undefined }) {
  const t = useStrings(strings);
  return reply ? <Notice {...LOOKS[reply.answer]} title={t(reply.answer, { name: reply.byName })} /> : null;
}
