import { type ReactNode, useState } from 'react';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { KeyboardFrame } from '@/platform/keyboard-frame';
import { IconButton, makeStyles, OnField, Row, Stack, Text, useSafePadding } from '@/ui';
import { Overlay } from '@/ui/overlay';
import { LiveTag } from './connection';
import type { Counts } from './nav-list';
import { SideBar } from './side-bar';
import { strings } from './strings';

const SIDE_BAR_FROM_WIDTH = 960;

/** A side bar beside the page, or on a narrow screen a bar above it that opens the side bar as a drawer. */
export function Frame({ counts, children }: { counts: Counts; children: ReactNode }) {
  const styles = useStyles();
  const { paddingTop, paddingBottom, paddingHorizontal } = useSafePadding();
  const wide = useWindowDimensions().width >= SIDE_BAR_FROM_WIDTH;
  return (
    <View style={[styles.frame, wide && styles.beside]}>
      {wide ? (
        <View style={[styles.side, { paddingTop, paddingBottom }]}>
          <OnField>
            <SideBar counts={counts} />
          </OnField>
        </View>
      ) : (
        <TopBar counts={counts} />
      )}
      <View role="main" style={[styles.main, { paddingBottom, paddingHorizontal }, wide && { paddingTop }]}>
        <KeyboardFrame>{children}</KeyboardFrame>
      </View>
    </View>
  );
}

function TopBar({ counts }: { counts: Counts }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { paddingTop, paddingBottom, paddingHorizontal } = useSafePadding();
  const { me } = useSession();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <View role="banner" style={[styles.top, { paddingTop, paddingHorizontal }]}>
      <StatusBar barStyle="light-content" />
      <OnField>
        <Row gap="xs" padY="xs" style={styles.topRow}>
          <IconButton icon="menu" label={t('menu')} onPress={() => setOpen(true)} />
          <Stack grow>
            <Text variant="section" lines={1}>
              {me.account.name}
            </Text>
          </Stack>
          <LiveTag />
        </Row>
      </OnField>
      {open && (
        <Overlay label={t('menu')} onClose={close} dim>
          <View style={[styles.drawer, { paddingTop, paddingBottom, paddingStart: paddingHorizontal }]}>
            <OnField>
              <SideBar counts={counts} onClose={close} />
            </OnField>
          </View>
        </Overlay>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  frame: { flex: 1, backgroundColor: colors.ground },
  beside: { flexDirection: 'row' },
  side: { width: 224, backgroundColor: colors.field },
  main: { flex: 1, minWidth: 0 },
  top: { backgroundColor: colors.field },
  topRow: { paddingStart: space.xs, paddingEnd: space.lg },
  drawer: { flex: 1, width: 300, maxWidth: '85%', backgroundColor: colors.field },
}));
