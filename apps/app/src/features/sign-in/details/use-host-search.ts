import type { Host } from '@visitor-sign/core/flow';
import { foldName, sameName } from '@visitor-sign/core/names';
import { useRef, useState } from 'react';
import type { HostSearch } from '../ports';

const LIMIT = 5;
/** In Chinese, Japanese and Korean, one character is a whole family name. */
const ENOUGH = /..|[\u2e80-\u{3ffff}]/u;

type Status = 'idle' | 'searching' | 'done' | 'failed';

/** One letter would list staff that nobody asked for, so it finds only someone with that very name. */
export function useHostSearch(search: HostSearch) {
  const [found, setFound] = useState<{ status: Status; hosts: Host[] }>({ status: 'idle', hosts: [] });
  const latest = useRef('');

  const find = (query: string) => {
    latest.current = query;
    const folded = foldName(query);
    const settle = (status: Status, hosts: Host[]) => {
      if (latest.current === query) setFound({ status, hosts });
    };
    const show = (hosts: Host[]) => {
      if (search.isEnough?.(query) ?? ENOUGH.test(folded)) return settle('done', hosts);
      return settle(
        'idle',
        hosts.filter(({ name }) => sameName(name, query)),
      );
    };
    const answer = folded ? search(query.trim(), LIMIT) : [];
    if (Array.isArray(answer)) return show(answer);
    setFound(({ hosts }) => ({ status: 'searching', hosts }));
    answer.then(show, () => settle('failed', []));
  };
  return { ...found, find };
}
