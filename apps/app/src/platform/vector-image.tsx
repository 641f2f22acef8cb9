import { SvgXml } from 'react-native-svg';

export interface VectorImageProps {
  /** An SVG as a base64 `data:` address. */
  uri: string;
  label: string;
}

function decode(uri: string): string {
  const bytes = atob(uri.slice(uri.indexOf(',') + 1));
  return decodeURIComponent(
    Array.from(bytes, (byte) => `%${byte.charCodeAt(0).toString(16).padStart(2, '0')}`).join(''),
  );
}

/** Fills its parent. React Native's own Image cannot draw an SVG. */
export function VectorImage({ uri, label }: VectorImageProps) {
  return <SvgXml xml={decode(uri)} width="100%" height="100%" accessible role="img" aria-label={label} />;
}
