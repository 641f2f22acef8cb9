import { textOn } from '@visitor-sign/core/branding';
import { type ReactNode, type Ref, useContext } from 'react';
import { ScrollView, type ScrollViewInstance, StatusBar } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Box } from '@/platform/elements';
import { KeyboardFrame } from '@/platform/keyboard-frame';
import { MoreBelow, useOverflow } from './overflow';
import { paper } from './palette';
import { makeStyles, OnField, useTheme } from './theme-provider';

export type ScreenProps = {
  children: ReactNode;
  /** Stays at the top, across the whole width. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen behind all else, safe area included. */
  backdrop?: ReactNode;
  tone?: 'ground' | 'field';
  /** Centres short content vertically. */
  centered?: boolean;
  width?: 'narrow' | 'column' | 'wide' | 'full';
  /** Off for content that scrolls by itself, such as a table. */
  scroll?: boolean;
  /** Inside a frame that has the main landmark and keeps clear of the device's edges. */
  nested?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
};

const useStyles = makeStyles(({ colors, space, compact, column, density }) => {
  const gutter = compact ? space.lg : space.xxl;
  return {
    screen: { flex: 1, backgroundColor: colors.ground },
    fill: { flex: 1 },
    grow: { flexGrow: 1 },
    header: {
      paddingHorizontal: gutter,
      paddingTop: compact ? space.sm : space.lg,
      paddingBottom: 1,
    },
    headerRule: { marginTop: -1, borderTopWidth: 1, borderColor: 'transparent' },
    body: { flexGrow: 1, paddingHorizontal: gutter, paddingVertical: compact ? space.lg : space.xl },
    // Shows that content passes under the header or the footer.
    ruled: { borderColor: colors.hairline },
    // A rule would cross the backdrop's frame. Without one, the cue needs a gap of its own.
    apart: { marginTop: space.xl },
    footer: {
      borderTopWidth: 1,
      borderColor: 'transparent',
      paddingHorizontal: gutter,
      paddingTop: space.md,
      paddingBottom: density === 'visitor' && !compact ? space.xl : space.md,
    },
    content: { width: '100%', alignSelf: 'center', gap: space.xl },
    actions: { gap: space.sm },
    centered: { justifyContent: 'center' },
    narrow: { maxWidth: density === 'visitor' && !compact ? 520 : 400 },
    column: { maxWidth: column },
    wide: { maxWidth: 1120 },
    full: {},
  };
});

/** How far content must stay from each edge of the device. */
export function useSafePadding() {
  const insets = useContext(SafeAreaInsetsContext);
  return {
    paddingTop: insets?.top,
    paddingBottom: insets?.bottom,
    paddingHorizontal: insets ? Math.max(insets.left, insets.right) : 0,
  };
}

type ShellProps = Pick<ScreenProps, 'children' | 'header' | 'backdrop' | 'nested'>;

/** The outside of a `Screen`. Where screens share a header, it can stay while one `ScreenBody` replaces another. */
export function ScreenShell({ children, header, backdrop, nested }: ShellProps) {
  const styles = useStyles();
  const onDark = textOn(useTheme().colors.ground) === paper.ground;
  const safe = useSafePadding();
  return (
    <Box role={nested ? undefined : 'main'} style={styles.screen}>
      {!nested && <StatusBar barStyle={onDark ? 'light-content' : 'dark-content'} />}
      {backdrop}
      <KeyboardFrame>
        <Box style={[styles.fill, !nested && safe]}>
          {header ? <Box style={styles.header}>{header}</Box> : null}
          {children}
        </Box>
      </KeyboardFrame>
    </Box>
  );
}

type BodyProps = Omit<ScreenProps, 'header' | 'backdrop' | 'nested' | 'tone'> & {
  underHeader: boolean;
  onBackdrop?: boolean;
};

export function ScreenBody({
  children,
  footer,
  centered,
  width = 'column',
  scroll = true,
  scrollRef,
  underHeader,
  onBackdrop,
}: BodyProps) {
  const styles = useStyles();
  const { watch, overflows, moreAbove, moreBelow } = useOverflow(styles.body.paddingVertical);
  const content = [styles.content, styles[width]];
  const body = (
    <Box style={[content, scroll ? styles.grow : styles.fill, centered && styles.centered]}>{children}</Box>
  );
  return (
    <>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          {...watch}
          keyboardShouldPersistTaps="handled"
          style={underHeader && !onBackdrop && [styles.headerRule, moreAbove && styles.ruled]}
          contentContainerStyle={styles.body}
        >
          {body}
        </ScrollView>
      ) : (
        <Box style={[styles.body, styles.fill]}>{body}</Box>
      )}
      {footer ? (
        <Box style={[styles.footer, overflows && (onBackdrop ? styles.apart : styles.ruled)]}>
          {moreBelow && <MoreBelow />}
          <Box style={[content, styles.actions]}>{footer}</Box>
        </Box>
      ) : null}
    </>
  );
}

export function Screen({ tone, header, backdrop, nested, ...body }: ScreenProps) {
  return (
    <OnField active={tone === 'field'}>
      <ScreenShell {...{ header, backdrop, nested }}>
        <ScreenBody {...body} underHeader={Boolean(header)} onBackdrop={Boolean(backdrop)} />
      </ScreenShell>
    </OnField>
  );
}
