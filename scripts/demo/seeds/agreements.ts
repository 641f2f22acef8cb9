import type { Agreement } from '@visitor-sign/core/agreements';
import type { Api } from '../../harness/api.ts';
import { exitPlan, safetySlides } from '../pictures/safety.ts';
import { slideshow } from '../pictures/slideshow.ts';
import { upload, uploadDrawing } from '../upload.ts';

const confidentiality = [
  'During your visit you may see designs, prototypes or plans that Halden Instruments has not made public.',
  'You agree to keep them to yourself, and to use them only for the purpose of your visit.',
];

const safety = [
  'Wear your badge where it can be seen, and stay with your host outside the offices.',
  'Eye protection and closed shoes are required in the workshop and the test lab.',
  'If the alarm sounds, leave by the nearest exit and go to the assembly point. Do not use the lifts.',
  'Report every accident and near miss to reception, and sign out when you leave.',
];

const confidentialityInArabic = [
  'قد ترى خلال زيارتك تصاميم أو نماذج أو خططًا لم تعلن عنها شركة هالدن.',
  'توافق على الحفاظ على سريتها، وعلى استخدامها لغرض زيارتك فقط.',
  'يُرجى استئذان مضيفك قبل التقاط أي صورة.',
];

const safetyInArabic = [
  'ضع بطاقتك في مكان ظاهر، وابقَ مع مضيفك خارج المكاتب.',
  'يجب ارتداء واقي العينين وحذاء مغلق في الورشة والمختبر.',
  'إذا انطلق الإنذار، فغادر من أقرب مخرج وتوجّه إلى نقطة التجمع. لا تستخدم المصاعد.',
  'أبلغ الاستقبال بكل حادث وقع أو كاد يقع، وسجّل خروجك عند المغادرة.',
];

export async function seedAgreements(api: Api) {
  const first = await api.post<Agreement>('agreements', {
    title: 'Confidentiality',
    body: confidentiality.join('\n\n'),
  });
  return {
    // A second version, so that the console has a history to show.
    confidentiality: await api.patch<Agreement>(`agreements/${first.id}`, {
      body: [...confidentiality, 'Please ask your host before you take a photograph.'].join('\n\n'),
      translations: { ar: { title: 'السرية', body: confidentialityInArabic.join('\n\n') } },
    }),
    safety: await api.post<Agreement>('agreements', {
      title: 'Site safety',
      body: safety.join('\n\n'),
      translations: { ar: { title: 'سلامة الموقع', body: safetyInArabic.join('\n\n') } },
      diagramUrl: await uploadDrawing(api, exitPlan),
      videoUrl: await upload(api, await slideshow(safetySlides), 'video/webm'),
    }),
  };
}

export type Agreements = Awaited<ReturnType<typeof seedAgreements>>;
