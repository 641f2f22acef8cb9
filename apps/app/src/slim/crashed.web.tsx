import { defineStrings, LanguageProvider, useStrings } from '@/i18n';
import { deviceLanguage } from '@/platform/device-language';
import { ErrorState, Screen } from '@/ui';

const strings = defineStrings({
  en: { notLoaded: 'This page didn’t load. Check your connection and try again.' },
  es: { notLoaded: 'La página no se ha cargado. Compruebe la conexión e inténtelo de nuevo.' },
  fr: { notLoaded: 'La page ne s’est pas chargée. Vérifiez votre connexion et réessayez.' },
  de: { notLoaded: 'Die Seite wurde nicht geladen. Prüfen Sie die Verbindung und versuchen Sie es erneut.' },
  zh: { notLoaded: '页面未能加载。请检查网络后重试。' },
  ar: { notLoaded: 'تعذّر تحميل الصفحة. تحقق من الاتصال وحاول مرة أخرى.' },
});

function Failure() {
  return <ErrorState message={useStrings(strings)('notLoaded')} onRetry={() => location.reload()} />;
}

export function Crashed() {
  return (
    <LanguageProvider language={deviceLanguage()}>
      <Screen centered>
        <Failure />
      </Screen>
    </LanguageProvider>
  );
}
