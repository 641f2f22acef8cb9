import { router, usePathname } from 'expo-router';
import { View } from 'react-native';
import { useDeliveryWarning } from '@/features/diagnostics';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Divider, Icon, IconButton, makeStyles, Row, Stack, Text, Touchable } from '@/ui';
import { LiveTag } from './connection';
import { NavLink } from './nav-link';
import { type Counts, NavList } from './nav-list';
import { strings } from './strings';

const PROFILE = '/admin/profile';

interface SideBarProps {
  counts: Counts;
  /** Given where the bar is a drawer. */
  onClose?: () => void;
}

export function SideBar({ counts, onClose }: SideBarProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { me, signOut } = useSession();
  const onProfile = usePathname() === PROFILE;
  const warning = useDeliveryWarning();
  const goTo = (path: string) => {
    onClose?.();
    router.navigate(path);
  };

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
      <NavList counts={counts} onPress={onClose} />
      <Divider />
      {warning && (
        <Touchable role="link" onPress={() => goTo(warning.path)} style={styles.warning}>
          <Icon name="mail" tone="caution" />
          <Text variant="hint">{warning.text}</Text>
        </Touchable>
      )}
      <Row padY="xs" style={styles.foot}>
        <Stack grow>
          <NavLink
            path={PROFILE}
            current={onProfile}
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
