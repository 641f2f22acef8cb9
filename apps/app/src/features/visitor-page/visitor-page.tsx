import type { Branding } from '@visitor-sign/core/branding';
import { type ReactNode, useContext, useEffect, useMemo, useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { keepPickedLanguage, pickedLanguage, readPickedLanguage } from '@/features/phone-storage';
import { brandOf } from '@/features/welcome';
import { type Language, LanguageProvider } from '@/i18n';
import { deviceLanguage } from '@/platform/device-language';
import { usePageTitle } from '@/platform/page-title';
import { ConfirmProvider, OnField, ThemeProvider } from '@/ui';
import { TopBar } from './top-bar';

type VisitorPageProps = {
  branding?: Branding;
  accountName?: string;
  place?: string;
  /** Comes before the device's language, and after one that the visitor has picked. */
  preferred?: Language;
  children: ReactNode;
};

/** The frame of every page on a visitor's own device: the account's colours, the place and the language. */
export function VisitorPage({ branding, accountName = '', place, preferred, children }: VisitorPageProps) {
  const [ofDevice] = useState(deviceLanguage);
  const [chosen, setLanguage] = useState(pickedLanguage);
  const language = chosen ?? preferred ?? ofDevice;
  const insets = useContext(SafeAreaInsetsContext);
  const belowBar = useMemo(() => insets && { ...insets, top: 0 }, [insets]);
  usePageTitle(accountName);
  useEffect(() => void readPickedLanguage().then((picked) => picked && setLanguage(picked)), []);

  function pick(picked: Language) {
    setLanguage(picked);
    keepPickedLanguage(picked);
  }
  return (
    <LanguageProvider language={language}>
      <ThemeProvider density="visitor" brand={branding && brandOf(branding)}>
        <ConfirmProvider>
          <OnField>
            <TopBar accountName={accountName} place={place} onLanguage={pick} />
          </OnField>
          <SafeAreaInsetsContext value={belowBar}>{children}</SafeAreaInsetsContext>
        </ConfirmProvider>
      </ThemeProvider>
    </LanguageProvider>
  );
}
