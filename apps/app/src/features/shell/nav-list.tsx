import { usePathname } from 'expo-router';
import { Fragment, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Icon, makeStyles, Text, Touchable } from '@/ui';
import { MoreBelow, useOverflow } from '@/ui/overflow';
import { ENTRIES, type EntryName } from './entries';
import { closeRow, NavLink } from './nav-link';
import { strings } from './strings';

export type Counts = Partial<Record<EntryName, number>>;

const FOLDS = ['records', 'settings'] as const;
type Fold = (typeof FOLDS)[number];

/** An employee's pages hold only what is theirs. */
const OWN_NAMES: Partial<Record<EntryName, 'myVisitors' | 'myInvitations'>> = {
  onSite: 'myVisitors',
  invitations: 'myInvitations',
};
const MOST_SHOWN = 999;
const countText = (count = 0) => (count > MOST_SHOWN ? `${MOST_SHOWN}+` : count ? String(count) : undefined);

/** One group is open at a time. Going to a page opens its group, and the desk's pages leave it as it is. */
function useOpenFold(path: string) {
  const group = ENTRIES.find((entry) => entry.path === path)?.group;
  const own = FOLDS.find((fold) => fold === group);
  const [state, setState] = useState<{ path: string; open: Fold | null }>({ path, open: own ?? 'records' });
  if (state.path !== path) setState({ path, open: own ?? state.open });
  return [state.open, (open: Fold | null) => setState({ path, open })] as const;
}

/** The desk's pages always show, so that Emergency is never behind a fold. */
export function NavList({ counts, onPress }: { counts: Counts; onPress?: () => void }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { can } = useSession();
  const path = usePathname();
  const [open, setOpen] = useOpenFold(path);
  const { watch, moreBelow } = useOverflow(styles.entries.paddingVertical);
  const entries = ENTRIES.filter((entry) => can(entry.least));
  const linksOf = (group: 'desk' | Fold) =>
    entries
      .filter((entry) => entry.group === group)
      .map((entry) => (
        <NavLink
          key={entry.name}
          path={entry.path}
          current={entry.path === path}
          icon={entry.icon}
          label={t((!can('reception') && OWN_NAMES[entry.name]) || entry.name)}
          count={countText(counts[entry.name])}
          onPress={onPress}
        />
      ));

  return (
    <>
      <ScrollView {...watch} contentContainerStyle={styles.entries}>
        {linksOf('desk')}
        {FOLDS.filter((fold) => entries.some(({ group }) => group === fold)).map((fold) => (
          <Fragment key={fold}>
            <Touchable
              aria-expanded={fold === open}
              onPress={() => setOpen(fold === open ? null : fold)}
              style={[styles.fold, closeRow()]}
            >
              <Text variant="caps">{t(fold)}</Text>
              <Icon name={fold === open ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
            </Touchable>
            {fold === open && linksOf(fold)}
          </Fragment>
        ))}
      </ScrollView>
      <View style={styles.more}>{moreBelow && <MoreBelow />}</View>
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  entries: { paddingVertical: space.sm },
  // Beside the labels, so that it covers none.
  more: { alignSelf: 'flex-end', width: 2 * space.xl },
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: space.xl,
    paddingEnd: space.lg,
    marginTop: space.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    outlineOffset: -2,
  },
}));
