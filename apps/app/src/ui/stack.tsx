import { View, type ViewProps } from 'react-native';
import { type Space, space } from './theme';

const placements = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
  between: 'space-between',
} as const;

export type StackProps = ViewProps & {
  gap?: Space;
  pad?: Space;
  padX?: Space;
  padY?: Space;
  align?: 'start' | 'center' | 'end' | 'stretch' | 'baseline';
  justify?: 'start' | 'center' | 'end' | 'between';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
};

export function Stack({
  gap,
  pad,
  padX = pad,
  padY = pad,
  align,
  justify,
  grow,
  wrap,
  style,
  ...rest
}: StackProps) {
  const layout = {
    gap: gap && space[gap],
    paddingHorizontal: padX && space[padX],
    paddingVertical: padY && space[padY],
    alignItems: align && placements[align],
    justifyContent: justify && placements[justify],
    flex: grow ? 1 : undefined,
    flexWrap: wrap ? ('wrap' as const) : undefined,
  };
  return <View {...rest} style={[layout, style]} />;
}

export function Row({ align = 'center', style, ...rest }: StackProps) {
  return <Stack {...rest} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
