import type { Language } from '@visitor-sign/core/common';

type Names = { account: string; host: string };

const en = ({ account, host }: Names) => ({
  invited: { subject: `Your invitation to ${account}`, lead: `${host} has invited you to ${account}.` },
  changed: {
    subject: `Changed: your visit to ${account}`,
    lead: `Your visit to ${account} has changed. Your QR code stays the same.`,
  },
  cancelled: {
    subject: `Cancelled: your visit to ${account}`,
    lead: `Your visit to ${host} at ${account} is cancelled.`,
  },
  entry: `Visit to ${account} (${host})`,
  atTheDoor:
    'When you arrive, show this QR code to the tablet at reception, or type your e-mail address there.',
  beforehand: 'Fill in your details beforehand, and signing in takes a moment.',
  fillIn: 'Fill in your details',
  code: 'QR code for signing in',
  when: 'When',
  where: 'Where',
  host: 'Host',
  note: 'Message',
});

export const letterWords: Record<Language, typeof en> = {
  en,
  es: ({ account, host }) => ({
    invited: { subject: `Su invitación a ${account}`, lead: `${host} le ha invitado a ${account}.` },
    changed: {
      subject: `Cambio: su visita a ${account}`,
      lead: `Su visita a ${account} ha cambiado. Su código QR sigue siendo el mismo.`,
    },
    cancelled: {
      subject: `Cancelada: su visita a ${account}`,
      lead: `Su visita a ${host} en ${account} se ha cancelado.`,
    },
    entry: `Visita a ${account} (${host})`,
    atTheDoor:
      'Al llegar, muestre este código QR a la tableta de recepción o escriba allí su correo electrónico.',
    beforehand: 'Si completa sus datos antes, el registro será cosa de un momento.',
    fillIn: 'Completar mis datos',
    code: 'Código QR de entrada',
    when: 'Cuándo',
    where: 'Dónde',
    host: 'Le recibe',
    note: 'Mensaje',
  }),
  fr: ({ account, host }) => ({
    invited: { subject: `Votre invitation chez ${account}`, lead: `${host} vous invite chez ${account}.` },
    changed: {
      subject: `Modification : votre visite chez ${account}`,
      lead: `Votre visite chez ${account} a été modifiée. Votre code QR reste le même.`,
    },
    cancelled: {
      subject: `Annulation : votre visite chez ${account}`,
      lead: `Votre visite à ${host} chez ${account} est annulée.`,
    },
    entry: `Visite chez ${account} (${host})`,
    atTheDoor:
      'À votre arrivée, présentez ce code QR à la tablette de l’accueil, ou saisissez-y votre adresse e-mail.',
    beforehand: 'Renseignez vos informations à l’avance : l’enregistrement ne prendra qu’un instant.',
    fillIn: 'Renseigner mes informations',
    code: 'Code QR d’arrivée',
    when: 'Quand',
    where: 'Où',
    host: 'Votre contact',
    note: 'Message',
  }),
  de: ({ account, host }) => ({
    invited: { subject: `Ihre Einladung zu ${account}`, lead: `${host} hat Sie zu ${account} eingeladen.` },
    changed: {
      subject: `Geändert: Ihr Besuch bei ${account}`,
      lead: `Ihr Besuch bei ${account} hat sich geändert. Ihr QR-Code bleibt derselbe.`,
    },
    cancelled: {
      subject: `Abgesagt: Ihr Besuch bei ${account}`,
      lead: `Ihr Besuch bei ${host} (${account}) ist abgesagt.`,
    },
    entry: `Besuch bei ${account} (${host})`,
    atTheDoor:
      'Zeigen Sie bei Ihrer Ankunft diesen QR-Code am Tablet des Empfangs, oder geben Sie dort Ihre E-Mail-Adresse ein.',
    beforehand: 'Wenn Sie Ihre Angaben vorab ausfüllen, dauert die Anmeldung nur einen Moment.',
    fillIn: 'Angaben ausfüllen',
    code: 'QR-Code für die Anmeldung',
    when: 'Wann',
    where: 'Wo',
    host: 'Ansprechperson',
    note: 'Nachricht',
  }),
  zh: ({ account, host }) => ({
    invited: { subject: `${account}的来访邀请`, lead: `${host}邀请您到访${account}。` },
    changed: { subject: `已变更：到访${account}`, lead: `您到访${account}的安排已变更，二维码保持不变。` },
    cancelled: { subject: `已取消：到访${account}`, lead: `您到${account}拜访${host}的安排已取消。` },
    entry: `到访${account}（${host}）`,
    atTheDoor: '到达后，请向前台的平板电脑出示此二维码，或在上面输入您的电子邮箱。',
    beforehand: '提前填写信息，签到只需片刻。',
    fillIn: '填写信息',
    code: '签到二维码',
    when: '时间',
    where: '地点',
    host: '接待人',
    note: '留言',
  }),
  ar: ({ account, host }) => ({
    invited: { subject: `دعوتك لزيارة ${account}`, lead: `تلقيت دعوة من ${host} لزيارة ${account}.` },
    changed: {
      subject: `تعديل: زيارتك إلى ${account}`,
      lead: `تم تعديل زيارتك إلى ${account}. يبقى رمز QR كما هو.`,
    },
    cancelled: { subject: `إلغاء: زيارتك إلى ${account}`, lead: `أُلغيت زيارتك إلى ${host} في ${account}.` },
    entry: `زيارة ${account} (${host})`,
    atTheDoor: 'عند وصولك، اعرض رمز QR هذا على الجهاز اللوحي في الاستقبال، أو اكتب بريدك الإلكتروني عليه.',
    beforehand: 'أدخل بياناتك مسبقًا، ولن يستغرق تسجيل الدخول سوى لحظة.',
    fillIn: 'إدخال بياناتي',
    code: 'رمز QR لتسجيل الدخول',
    when: 'الموعد',
    where: 'المكان',
    host: 'المضيف',
    note: 'رسالة',
  }),
};
