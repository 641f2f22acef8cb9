import { MAX_SIGNATURE_POINTS, strokePath } from '@visitor-sign/core/visits';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { useStrings } from '@/i18n';
import { webOnly } from '@/platform/access';
import { Drawing } from '@/platform/drawing';
import { ownTouches } from '@/platform/own-touches';
import { makeStyles, Text, useTheme } from '@/ui';
import { strings } from './strings';

/** Strokes are kept in these units, so that turning the tablet only scales them. */
export const PAD = { width: 640, height: 320 };
const MIN_HEIGHT = 160;
const PEN_WIDTH = 3;
/** A finger at rest still reports points, which would only use up the limit. */
const MIN_MOVE = 1.5;

type Strokes = number[][];
type PadProps = { strokes: Strokes; onChange: (strokes: Strokes) => void; children: ReactNode };

const useStyles = makeStyles(({ colors, space, radius, target }) => ({
  room: { flex: 1, alignItems: 'center', minHeight: MIN_HEIGHT + space.sm + target },
  pad: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  layer: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0 },
  // The ink is never what is touched, or a touch would be measured from its corner.
  inert: { pointerEvents: 'none' },
  surface: webOnly({ touchAction: 'none', userSelect: 'none', cursor: 'crosshair' }),
  line: { justifyContent: 'flex-end', gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.md },
  rule: { height: 1, backgroundColor: colors.brass },
}));

function Ink({ path, width }: { path: string; width: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.layer, styles.inert]}>
      <Drawing path={path} grid={PAD.width} size={width} stroke={colors.ink} strokeWidth={PEN_WIDTH} />
    </View>
  );
}

/** Holds the stroke under the finger, so that a new point redraws that stroke and nothing else. */
function Pen({
  width,
  room,
  onStroke,
}: {
  width: number;
  room: number;
  onStroke: (stroke: number[]) => void;
}) {
  const t = useStrings(strings);
  const styles = useStyles();
  const stroke = useRef<number[]>([]);
  const [path, setPath] = useState('');
  const follow = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) => {
    const within = (at: number, max: number) =>
      Math.round(Math.min(max, Math.max(0, (at * PAD.width) / width)) * 10) / 10;
    const [x, y] = [within(locationX, PAD.width), within(locationY, PAD.height)];
    const [lastX = -PAD.width, lastY = 0] = stroke.current.slice(-2);
    if (stroke.current.length >= 2 * room || !(Math.hypot(x - lastX, y - lastY) >= MIN_MOVE)) return;
    stroke.current.push(x, y);
    setPath(strokePath(stroke.current));
  };
  const lift = () => {
    if (stroke.current.length > 0) onStroke(stroke.current);
    stroke.current = [];
    setPath('');
  };
  return (
    <View
      ref={ownTouches}
      accessible
      role="img"
      aria-label={t('pad')}
      style={[styles.layer, styles.surface]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      onResponderRelease={lift}
      onResponderTerminate={lift}
    >
      {path !== '' && <Ink path={path} width={width} />}
    </View>
  );
}

/** The largest pad that fits in the room that is left, with `children` right below it. */
export function SignaturePad({ strokes, onChange, children }: PadProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { target, space } = useTheme();
  const [width, setWidth] = useState(0);
  const path = useMemo(() => strokes.map(strokePath).join(''), [strokes]);
  const used = strokes.reduce((sum, stroke) => sum + stroke.length / 2, 0);
  const ratio = PAD.width / PAD.height;
  return (
    <View
      testID="signature-room"
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width, Math.max(layout.height - target - space.sm, MIN_HEIGHT) * ratio))
      }
    >
      {width > 0 && (
        <View style={{ width, gap: space.sm }}>
          <View style={[styles.pad, { height: width / ratio }]}>
            <View style={[styles.layer, styles.inert, styles.line]}>
              <View style={styles.rule} />
              <Text variant="hint" align="center">
                {t('padHint')}
              </Text>
            </View>
            {path !== '' && <Ink path={path} width={width} />}
            <Pen
              width={width}
              room={MAX_SIGNATURE_POINTS - used}
              onStroke={(stroke) => onChange([...strokes, stroke])}
            />
          </View>
          {children}
        </View>
      )}
    </View>
  );
}
