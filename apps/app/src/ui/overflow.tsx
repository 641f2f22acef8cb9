import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { Box } from '@/platform/elements';
import { Icon } from './icon';
import { makeStyles } from './theme-provider';

/** Whether a scroll view, given `watch` as its props, hides content. Up to `slack` of it is only padding. */
export function useOverflow(slack: number) {
  // Only the conclusions are state, so that most changes of size and most scrolling redraw nothing.
  const sizes = useRef({ view: 0, content: 0, offset: 0 });
  const [overflows, setOverflows] = useState(false);
  const [moreAbove, setMoreAbove] = useState(false);
  const [moreBelow, setMoreBelow] = useState(false);
  function note(change: Partial<typeof sizes.current>) {
    const { view, content, offset } = Object.assign(sizes.current, change);
    const hidden = view > 0 ? content - view - slack : 0;
    setOverflows(hidden > 0);
    setMoreAbove(offset > 0);
    setMoreBelow(hidden > Math.max(0, offset));
  }
  const watch: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => note({ view: nativeEvent.layout.height }),
    onContentSizeChange: (_, content) => note({ content }),
    onScroll: ({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.y }),
    scrollEventThrottle: 100,
  };
  return { watch, overflows, moreAbove, moreBelow };
}

const useStyles = makeStyles(({ colors, space }) => ({
  more: {
    position: 'absolute',
    top: -space.xl,
    alignSelf: 'center',
    padding: space.xs,
    borderRadius: space.huge,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.ground,
    pointerEvents: 'none',
  },
}));

/** Stands on the top edge of a footer, since a touch screen shows no scroll bar until it is moved. */
export function MoreBelow() {
  return (
    <Box style={useStyles().more}>
      <Icon name="chevron-down" tone="muted" />
    </Box>
  );
}
