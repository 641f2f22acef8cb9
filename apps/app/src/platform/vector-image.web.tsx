import type { VectorImageProps } from './vector-image';

export function VectorImage({ uri, label }: VectorImageProps) {
  return <img src={uri} alt={label} style={{ width: '100%', height: '100%', objectFit: 'contain' }} />;
}
