import { View } from 'react-native';
import type { LanguageFrameProps } from './language-frame';

export function LanguageFrame({ language, direction, children }: LanguageFrameProps) {
  return (
    <View {...{ lang: language, dir: direction }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
