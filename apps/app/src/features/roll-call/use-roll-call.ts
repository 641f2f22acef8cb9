import {
  countHeads,
  isAccountedFor,
  isUnreached,
  markAction,
  type RollCallRow,
  readAction,
  rowsIn,
  type Safety,
} from '@visitor-sign/core/emergency';
import { nameWords } from '@visitor-sign/core/names';
import { useMemo, useRef, useState } from 'react';
import { useLatest } from '@/platform/use-latest';
import { inOrder, keyOf } from './describe';
import type { RowHandlers } from './person-row';
import { useAct } from './use-act';
import type { RollCallProps } from './warden';

/** A marked row leaves its list, and the second half of a double tap would land on the next person. */
const DOUBLE_TAP_MS = 350;

export function useRollCall({ warden, ongoing }: RollCallProps) {
  const { save, failed } = useAct(warden);
  const [query, setQuery] = useState('');
  const [unreachedOnly, setUnreachedOnly] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const [last, setLast] = useState<{ personId: string; from: Safety; to: Safety }>();
  const lastTap = useRef(Number.NEGATIVE_INFINITY);

  const rows = useMemo(() => inOrder(rowsIn(ongoing)), [ongoing]);
  const safe = rows.filter(({ state }) => isAccountedFor(state));
  const missing = rows.filter(({ state }) => !isAccountedFor(state));
  const unreached = missing.filter(({ person }) => isUnreached(person));
  const words = nameWords(query);
  const found = (among: RollCallRow[]) =>
    words.length === 0
      ? among
      : among.filter(({ person }) => words.every((word) => keyOf(person).includes(word)));
  const rowOf = (id?: string) => (id ? rows.find(({ person }) => person.id === id) : undefined);

  const mark = useLatest((row: RollCallRow, to: Safety) => {
    void save(markAction(ongoing, row, to)).then(
      (saved) => saved && setLast({ personId: row.person.id, from: row.state, to }),
    );
  });
  const { photo, list } = warden;
  const handlers = useMemo<RowHandlers>(
    () => ({
      clock: list.building,
      photo,
      onOpen: setOpenId,
      onMark(row, state) {
        if (performance.now() - lastTap.current < DOUBLE_TAP_MS) return;
        lastTap.current = performance.now();
        mark(row, state);
      },
    }),
    [list.building, photo, mark],
  );

  const lastRow = rowOf(last?.personId);
  return {
    rows,
    safe,
    missing,
    counts: countHeads(rows),
    unreachedCount: ongoing.status === 'running' ? unreached.length : 0,
    shown: { missing: found(unreachedOnly ? unreached : missing), safe: found(safe) },
    filter: { query, setQuery, unreachedOnly, setUnreachedOnly },
    opened: rowOf(openId),
    close: () => setOpenId(undefined),
    read: (row: RollCallRow) => void save(readAction(ongoing, row)),
    /** This device's latest mark, for as long as it stands. */
    undoable:
      last && lastRow?.state === last.to && isAccountedFor(last.to)
        ? { row: lastRow, undo: () => mark(lastRow, last.from) }
        : undefined,
    handlers,
    failed,
  };
}
