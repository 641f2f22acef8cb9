import Svg, { Path } from 'react-native-svg';

export type DrawingProps = {
  /** SVG path data on a square of `grid` units. */
  path: string;
  grid: number;
  size: number;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  mirrored?: boolean;
};

/** One decorative path. Whatever holds it carries the label. */
export function Drawing({ path, grid, size, fill = 'none', mirrored, ...line }: DrawingProps) {
  const style = mirrored ? { transform: [{ scaleX: -1 }] } : undefined;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${grid} ${grid}`} style={style}>
      <Path d={path} fill={fill} strokeLinecap="round" strokeLinejoin="round" {...line} />
    </Svg>
  );
}
