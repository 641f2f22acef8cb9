import type { ReactNode } from 'react';
import { View } from 'react-native';

export type LanguageFrameProps = { language: string; direction: 'ltr' | 'rtl'; children: ReactNode };

/** Uses layout direction, since `I18nManager.forceRTL` takes effect only after a restart. */
export function LanguageFrame({ language, direction, children }: LanguageFrameProps) {
  return (
    <View accessibilityLanguage={language} style={{ flex: 1, direction }}>
      {children}
    </View>
  );
}
