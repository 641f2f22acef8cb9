import { useMemo } from 'react';
import { View } from 'react-native';
import { Drawing } from '@/platform/drawing';
import { qrPath } from '@/platform/qr-path';
import { paper } from './palette';
import { useTheme } from './theme-provider';

export type QrCodeProps = { value: string; label: string; size?: number };

export function QrCode({ value, label, size = 200 }: QrCodeProps) {
  const code = useMemo(() => qrPath(value), [value]);
  const style = { width: size, height: size, backgroundColor: paper.ground, borderRadius: useTheme().radius };
  return (
    <View accessible role="img" aria-label={label} style={style}>
      <Drawing {...code} size={size} fill={paper.ink} />
    </View>
  );
}
