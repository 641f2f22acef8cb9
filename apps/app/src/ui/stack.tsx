import type { ComponentProps } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Box } from '@/platform/elements';
import { type Space, space } from './theme';

const placements = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
  between: 'space-between',
} as const;

type Layout = {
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

export type StackProps = ComponentProps<typeof Box> & Layout;

const { row } = StyleSheet.create({ row: { flexDirection: 'row' } });
const layouts = new Map<string, ViewStyle>();

/** A browser takes a created style as ready classes, and works any other out again for every view. */
function layoutStyle({ gap, padX, padY, align, justify, grow, wrap }: Layout): ViewStyle {
  const key = `${gap} ${padX} ${padY} ${align} ${justify} ${grow} ${wrap}`;
  const known = layouts.get(key);
  if (known) return known;
  const { layout } = StyleSheet.create({
    layout: {
      ...(gap && { gap: space[gap] }),
      ...(padX && { paddingHorizontal: space[padX] }),
      ...(padY && { paddingVertical: space[padY] }),
      ...(align && { alignItems: placements[align] }),
      ...(justify && { justifyContent: placements[justify] }),
      ...(grow && { flex: 1 }),
      ...(wrap && { flexWrap: 'wrap' }),
    },
  });
  layouts.set(key, layout);
  return layout;
}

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
  return <Box {...rest} style={[layoutStyle({ gap, padX, padY, align, justify, grow, wrap }), style]} />;
}

export function Row({ align = 'center', style, ...rest }: StackProps) {
  return <Stack {...rest} align={align} style={[row, style]} />;
}
