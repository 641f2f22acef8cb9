import type { DrawingProps } from './drawing';

/** The browser's own SVG, which spares visitors' phones the weight of react-native-svg. */
export function Drawing({ path, grid, size, fill = 'none', mirrored, ...line }: DrawingProps) {
  const style = { flexShrink: 0, transform: mirrored ? 'scaleX(-1)' : undefined };
  return (
    <svg aria-hidden="true" width={size} height={size} viewBox={`0 0 ${grid} ${grid}`} style={style}>
      <path d={path} fill={fill} strokeLinecap="round" strokeLinejoin="round" {...line} />
    </svg>
  );
}
