import { router } from 'expo-router';
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import { useDeliveryWarning } from '@/features/diagnostics';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Divider, Icon, IconButton, makeStyles, Row, Stack, Text, Touchable } from '@/ui';
import { LiveTag } from './connection';
import { ENTRIES, type EntryName } from './entries';
import { NavLink } from './nav-link';
import { strings } from './strings';

export type Counts = Partial<Record<EntryName, number>>;

/** An employee's pages hold only what is theirs. */
const OWN_NAMES: Partial<Record<EntryName, 'myVisitors' | 'myInvitations'>> = {
  onSite: 'myVisitors',
  invitations: 'myInvitations',
};
const MOST_SHOWN = 999;
const countText = (count = 0) => (count > MOST_SHOWN ? `${MOST_SHOWN}+` : count ? String(count) : undefined);

interface SideBarProps {
  counts: Counts;
  /** Given where the bar is a drawer. */
  onClose?: () => void;
}

export function SideBar({ counts, onClose }: SideBarProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { me, can, signOut } = useSession();
  const warning = useDeliveryWarning();
  const openDiagnostics = () => {
    onClose?.();
    router.navigate('/admin/diagnostics');
  };
  const entries = ENTRIES.filter((entry) => can(entry.least));

  return (
    <View role="navigation" aria-label={t('navigation')} style={styles.bar}>
      <Row align="start" style={styles.head}>
        <Stack grow gap="xs">
          <Text variant="section" lines={2}>
            {me.account.name}
          </Text>
          <LiveTag />
        </Stack>
        {onClose && <IconButton icon="close" label={t('closeMenu')} onPress={onClose} />}
      </Row>
      <View style={styles.rule} />
      <ScrollView contentContainerStyle={styles.entries}>
        {entries.map((entry, index) => (
          <Fragment key={entry.name}>
            {index > 0 && entry.group !== entries[index - 1]?.group && (
              <Text variant="caps" style={styles.group}>
                {t(entry.group)}
              </Text>
            )}
            <NavLink
              path={entry.path}
              icon={entry.icon}
              label={t((!can('reception') && OWN_NAMES[entry.name]) || entry.name)}
              count={countText(counts[entry.name])}
              onPress={onClose}
            />
          </Fragment>
        ))}
      </ScrollView>
      <Divider />
      {warning && (
        <Touchable role="link" onPress={openDiagnostics} style={styles.warning}>
          <Icon name="mail" tone="caution" />
          <Text variant="hint">{warning}</Text>
        </Touchable>
      )}
      <Row padY="xs" style={styles.foot}>
        <Stack grow>
          <NavLink
            path="/admin/profile"
            icon="person"
            label={t('profile')}
            detail={me.user.name}
            onPress={onClose}
          />
        </Stack>
        <IconButton icon="sign-out" label={t('signOut')} tone="muted" onPress={signOut} />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: { flex: 1 },
  head: { paddingStart: space.xl, paddingEnd: space.sm, paddingTop: space.xl, paddingBottom: space.lg },
  rule: { marginHorizontal: space.xl, borderTopWidth: 1, borderColor: colors.brass },
  entries: { flexGrow: 1, paddingVertical: space.sm },
  group: { paddingHorizontal: space.xl, paddingTop: space.lg, paddingBottom: space.xs },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.xl,
    paddingEnd: space.lg,
    paddingVertical: space.sm,
    outlineOffset: -2,
  },
  foot: { paddingEnd: space.sm },
}));
