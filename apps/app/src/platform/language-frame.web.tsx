import { useCallback } from 'react';
import { View } from 'react-native';
import type { LanguageFrameProps } from './language-frame';

export function LanguageFrame({ language, direction, children }: LanguageFrameProps) {
  // Given `lang` as a prop, React Native for Web would load the browser's locale data to find the direction.
  const mark = useCallback(
    (frame: unknown) => {
      if (frame instanceof HTMLElement) frame.lang = language;
    },
    [language],
  );
  return (
    <View ref={mark} {...{ dir: direction }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
