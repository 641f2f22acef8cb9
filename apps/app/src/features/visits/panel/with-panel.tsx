import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useUrlParams } from '@/features/console';
import { useEscape } from '@/platform/escape';
import { makeStyles } from '@/ui';
import { VisitPanel } from './visit-panel';

const BESIDE_FROM_WIDTH = 1180;

export function useOpenVisit(): [string | undefined, (id: string | null) => void] {
  const [{ visit }, setParams] = useUrlParams<'visit'>();
  return [visit, (id) => setParams({ visit: id })];
}

/** A list with the visit in the address beside it, or over it on a narrow screen. */
export function WithPanel({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [id, open] = useOpenVisit();
  const beside = useWindowDimensions().width >= BESIDE_FROM_WIDTH;
  const close = () => open(null);
  useEscape(id ? close : null);
  return (
    <View style={styles.pair}>
      <View style={[styles.list, Boolean(id) && !beside && styles.covered]}>{children}</View>
      {id && (
        <View style={beside ? styles.beside : styles.list}>
          <VisitPanel key={id} id={id} onClose={close} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pair: { flex: 1, flexDirection: 'row', gap: space.xl, paddingBottom: space.lg },
  list: { flex: 1, minWidth: 0, gap: space.md },
  covered: { display: 'none' },
  beside: { width: 400 },
}));
