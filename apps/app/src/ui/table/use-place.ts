import { useEffect, useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import { ROW_HEIGHT } from './styles';

const FIRST_DRAWN = 20;
const IN_FIRST_VIEW = 6;
/** A list's rows differ in height, so all above the place must be drawn. Further down, that would be slow. */
const FURTHEST_IN_LIST = 200;
const RETRY_MS = 50;
const MOST_TRIES = 20;

/** A table that becomes a list, or the reverse, is drawn anew. These props bring it back to the row last opened. */
export function usePlace<Item>(
  asList: boolean,
  selectedKey: string | null | undefined,
  indexOf: (key: string) => number,
) {
  const ref = useRef<FlatList<Item>>(null);
  const [opened, setOpened] = useState(selectedKey);
  const [place, setPlace] = useState({ asList, index: 0 });
  if (selectedKey && selectedKey !== opened) setOpened(selectedKey);
  if (asList !== place.asList) {
    const index = opened ? Math.max(0, indexOf(opened)) : 0;
    setPlace({ asList, index: asList && index > FURTHEST_IN_LIST ? 0 : index });
  }

  const missed = useRef(false);
  useEffect(() => {
    const { index } = place;
    if (index < IN_FIRST_VIEW) return;
    let tries = 0;
    // A row cannot be scrolled to until it has been measured.
    const timer = setInterval(() => {
      missed.current = false;
      if (index < (ref.current?.props.data?.length ?? 0))
        ref.current?.scrollToIndex({ index, viewOffset: 2 * ROW_HEIGHT, animated: false });
      if (!missed.current || ++tries > MOST_TRIES) clearInterval(timer);
    }, RETRY_MS);
    return () => clearInterval(timer);
  }, [place]);

  return {
    ref,
    initialNumToRender: FIRST_DRAWN + (asList ? place.index : 0),
    onScrollToIndexFailed() {
      missed.current = true;
    },
  };
}
