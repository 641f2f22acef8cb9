import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLanguage, useStrings } from '@/i18n';
import { IconButton } from './button';
import { Overlay } from './overlay';
import { useSafePadding } from './screen';
import { Row } from './stack';
import { strings } from './strings';
import { Heading } from './text';
import { makeStyles, useTheme } from './theme-provider';

/** A control's place in the window. */
export type Anchor = { x: number; y: number; width: number; height: number };

type PopoverProps = { label: string; anchor: Anchor | undefined; onClose: () => void; children: ReactNode };

const MARGIN = 12;
const LEAST_WIDTH = 240;
const MOST_HEIGHT = 610;

const useStyles = makeStyles(({ colors, radius, space, column }) => ({
  panel: {
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  layer: { flex: 1, pointerEvents: 'box-none' },
  top: { alignItems: 'center', padding: space.md },
  sheet: { width: '100%', maxWidth: column, maxHeight: '100%', borderColor: colors.hairline },
  head: { paddingStart: space.md, borderBottomWidth: 1, borderColor: colors.hairline },
}));

function Dropdown({ anchor, children }: { anchor: Anchor; children: ReactNode }) {
  const window = useWindowDimensions();
  const { direction } = useLanguage();
  const width = Math.max(anchor.width, LEAST_WIDTH);
  const fromStart = direction === 'rtl' ? window.width - anchor.x - anchor.width : anchor.x;
  const below = window.height - anchor.y - anchor.height;
  const opensDown = below >= Math.min(MOST_HEIGHT, anchor.y);
  const place = {
    width,
    start: Math.min(fromStart, window.width - width - MARGIN),
    maxHeight: Math.min(MOST_HEIGHT, (opensDown ? below : anchor.y) - MARGIN),
    ...(opensDown ? { top: anchor.y + anchor.height + 4 } : { bottom: window.height - anchor.y + 4 }),
  };
  return <View style={[useStyles().panel, { position: 'absolute' }, place]}>{children}</View>;
}

function Sheet({ label, onClose, children }: PopoverProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { compact } = useTheme();
  return (
    <View style={[styles.layer, useSafePadding()]}>
      <View style={[styles.layer, styles.top, !compact && { paddingVertical: '8%' }]}>
        <View style={[styles.panel, styles.sheet]}>
          <Row justify="between" style={styles.head}>
            <Heading level={2} variant="strong">
              {label}
            </Heading>
            <IconButton icon="close" label={t('close')} tone="muted" onPress={onClose} />
          </Row>
          {children}
        </View>
      </View>
    </View>
  );
}

/** Drops from its control, or without an anchor stands at the top of the window, clear of the keyboard. */
export function Popover(props: PopoverProps) {
  const { label, anchor, onClose, children } = props;
  return (
    <Overlay label={label} onClose={onClose} dim={!anchor}>
      {anchor ? <Dropdown anchor={anchor}>{children}</Dropdown> : <Sheet {...props} />}
    </Overlay>
  );
}
