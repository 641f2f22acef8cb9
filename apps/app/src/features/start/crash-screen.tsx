import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { defineStrings, type Language, LanguageProvider, translator } from '@/i18n';
import { ErrorState, Screen, UiRoot } from '@/ui';

const RETRY_MS = 15_000;

const strings = defineStrings({
  en: {
    title: 'This screen stopped working',
    detail: 'Whatever was saved is safe. Check the connection and try again.',
  },
  es: {
    title: 'Esta pantalla ha dejado de funcionar',
    detail: 'Lo que se guardó está a salvo. Compruebe la conexión e inténtelo de nuevo.',
  },
  fr: {
    title: 'Cet écran a cessé de fonctionner',
    detail: 'Ce qui a été enregistré est conservé. Vérifiez la connexion et réessayez.',
  },
  de: {
    title: 'Diese Anzeige funktioniert nicht mehr',
    detail: 'Was gespeichert wurde, bleibt erhalten. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
  },
  zh: { title: '此页面已停止运行', detail: '已保存的内容不会丢失。请检查网络后重试。' },
  ar: {
    title: 'توقفت هذه الشاشة عن العمل',
    detail: 'كل ما تم حفظه في أمان. تحقق من الاتصال وحاول مرة أخرى.',
  },
});

/** Kept outside the screens, since a crash takes them all with it. */
let spoken: Language = 'en';

/** Has a crash told in this language. */
export function useCrashLanguage(language: Language): void {
  useEffect(() => {
    spoken = language;
  }, [language]);
}

/** It tries again by itself too, since a kiosk may have nobody beside it and must show an emergency. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = translator(strings, spoken);
  useEffect(() => {
    const timer = setInterval(retry, RETRY_MS);
    return () => clearInterval(timer);
  }, [retry]);
  return (
    <UiRoot density="visitor">
      <LanguageProvider language={spoken}>
        <Screen centered>
          <ErrorState title={t('title')} message={t('detail')} onRetry={retry} />
        </Screen>
      </LanguageProvider>
    </UiRoot>
  );
}
