import { useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { Icon } from './icon';
import { makeStyles } from './theme-provider';

/** Whether a scroll view, given `watch` as its props, hides content. Up to `slack` of it is only padding. */
export function useOverflow(slack: number) {
  const [viewHeight, setViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const overflows = viewHeight > 0 && contentHeight > viewHeight + slack;
  const watch: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => setViewHeight(nativeEvent.layout.height),
    onContentSizeChange: (_, height) => setContentHeight(height),
    onScroll: ({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y),
    scrollEventThrottle: 100,
  };
  const moreBelow = overflows && contentHeight > offset + viewHeight + slack;
  return { watch, overflows, moreAbove: offset > 0, moreBelow };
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
    <View style={useStyles().more}>
      <Icon name="chevron-down" tone="muted" />
    </View>
  );
}
