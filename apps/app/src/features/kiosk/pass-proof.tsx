import { type ReturningMatch, readCode } from '@visitor-sign/core/visits';
import { useRef, useState } from 'react';
import { ApiError } from '@/api';
import { deviceApi } from '@/features/device';
import { CodeScanner } from '@/features/scanning';
import { defineStrings, useStrings } from '@/i18n';
import { Button, Dialog } from '@/ui';

const strings = defineStrings({
  en: {
    show: 'Show the pass on your phone',
    unknown: 'We don’t recognise that pass. Please type your details.',
    offline: 'We can’t look up passes just now. Please type your details.',
  },
  es: {
    show: 'Mostrar el pase del teléfono',
    unknown: 'No reconocemos ese pase. Escriba sus datos.',
    offline: 'Ahora no podemos consultar pases. Escriba sus datos.',
  },
  fr: {
    show: 'Présenter le pass du téléphone',
    unknown: 'Nous ne reconnaissons pas ce pass. Saisissez vos informations.',
    offline: 'Impossible de vérifier les pass pour le moment. Saisissez vos informations.',
  },
  de: {
    show: 'Besucherausweis auf dem Handy zeigen',
    unknown: 'Diesen Ausweis kennen wir nicht. Bitte geben Sie Ihre Daten ein.',
    offline: 'Ausweise lassen sich gerade nicht prüfen. Bitte geben Sie Ihre Daten ein.',
  },
  zh: {
    show: '出示手机上的通行证',
    unknown: '无法识别该通行证，请输入您的信息。',
    offline: '暂时无法查询通行证，请输入您的信息。',
  },
  ar: {
    show: 'اعرض التصريح من هاتفك',
    unknown: 'لم نتعرّف على هذا التصريح. يرجى كتابة بياناتك.',
    offline: 'لا يمكن التحقق من التصاريح الآن. يرجى كتابة بياناتك.',
  },
});

/** At the returning check: the pass of an earlier visit fills the form in, with nothing masked. */
export function PassProof({ onMatch }: { onMatch: (match: ReturningMatch) => void }) {
  const t = useStrings(strings);
  const [scan, setScan] = useState<{ problem?: 'unknown' | 'offline' }>();
  const asking = useRef(false);

  async function check(code: string) {
    if (asking.current) return;
    if (!readCode(code)?.proof) return setScan({ problem: 'unknown' });
    asking.current = true;
    try {
      onMatch(await deviceApi.post<ReturningMatch>('/device/returning/pass', { code }));
    } catch (error) {
      const problem = error instanceof ApiError && error.status === 404 ? 'unknown' : 'offline';
      setScan((open) => open && { problem });
    }
    asking.current = false;
  }
  return (
    <>
      <Button variant="quiet" small icon="qr" label={t('show')} onPress={() => setScan({})} />
      {scan && (
        <Dialog open title={t('show')} onClose={() => setScan(undefined)}>
          <CodeScanner error={scan.problem && t(scan.problem)} onCode={(code) => void check(code)} />
        </Dialog>
      )}
    </>
  );
}
