import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStrings } from '@/i18n';
import { IconButton } from './button';
import { MoreBelow, useOverflow } from './overflow';
import { Overlay } from './overlay';
import { useSafePadding } from './screen';
import { strings } from './strings';
import { Heading } from './text';
import { makeStyles } from './theme-provider';

export type DialogProps = {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Buttons, the main one last. They stay in view while the content scrolls. */
  actions?: ReactNode;
  wide?: boolean;
  children?: ReactNode;
};

const useStyles = makeStyles(({ colors, space, radius, density, compact, column }) => {
  const pad = compact ? space.lg : density === 'visitor' ? space.xxl : space.xl;
  return {
    layer: { flex: 1, pointerEvents: 'box-none' },
    centre: { alignItems: 'center', justifyContent: 'center', padding: compact ? space.md : space.xl },
    panel: {
      width: '100%',
      maxWidth: density === 'visitor' ? column : 480,
      maxHeight: '100%',
      paddingBottom: pad - space.sm,
      borderRadius: radius,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.surface,
    },
    wide: { maxWidth: 760 },
    head: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingStart: pad,
      paddingEnd: space.md,
      paddingTop: space.md,
      borderBottomWidth: 1,
      borderColor: 'transparent',
    },
    foot: { borderTopWidth: 1, borderColor: 'transparent' },
    ruled: { borderColor: colors.hairline },
    scroll: { flexGrow: 0 },
    content: { gap: space.lg, paddingHorizontal: pad, paddingVertical: space.sm },
    actions: {
      flexDirection: compact ? 'column-reverse' : 'row',
      flexWrap: compact ? 'nowrap' : 'wrap',
      justifyContent: 'flex-end',
      gap: space.sm,
      paddingHorizontal: pad,
      paddingTop: space.lg,
      paddingBottom: space.sm,
    },
  };
});

function Panel({ title, onClose, actions, wide, children }: DialogProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { watch, overflows, moreAbove, moreBelow } = useOverflow(styles.content.paddingVertical);
  return (
    <View style={[styles.layer, useSafePadding()]}>
      <View style={[styles.layer, styles.centre]}>
        <View style={[styles.panel, wide && styles.wide]}>
          <View style={[styles.head, moreAbove && styles.ruled]}>
            <Heading level={2}>{title}</Heading>
            <IconButton icon="close" label={t('close')} tone="muted" onPress={onClose} />
          </View>
          <ScrollView
            {...watch}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <View style={[styles.foot, overflows && styles.ruled]}>
            {moreBelow && <MoreBelow />}
            {actions ? <View style={styles.actions}>{actions}</View> : null}
          </View>
        </View>
      </View>
    </View>
  );
}

export function Dialog(props: DialogProps) {
  if (!props.open) return null;
  return (
    <Overlay label={props.title} onClose={props.onClose} dim>
      <Panel {...props} />
    </Overlay>
  );
}
