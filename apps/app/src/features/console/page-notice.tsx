import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  type Action,
  Icon,
  IconButton,
  type IconName,
  makeStyles,
  Row,
  Text,
  Touchable,
  useTheme,
} from '@/ui';
import { wash } from '@/ui/palette';
import { useStripStyles } from './strip-styles';

interface PageNoticeProps {
  tone: 'good' | 'caution';
  icon: IconName;
  title: string;
  message: string;
  dismiss?: Action;
  children?: ReactNode;
}

/** A slim strip across the top of whichever page is open. A phone shows the title, and the rest at a press. */
export function PageNotice({ tone, icon, title, message, dismiss, children }: PageNoticeProps) {
  const styles = useStyles();
  const strip = useStripStyles();
  const { colors, compact } = useTheme();
  const [unfolded, setUnfolded] = useState(false);
  const words = (
    <Text style={styles.words}>
      <Text variant="strong" tone={tone}>
        {title}
      </Text>
      {compact ? unfolded && `\n${message}` : `\u2003${message}`}
    </Text>
  );
  return (
    <Row role="status" style={[styles.strip, { backgroundColor: wash(colors[tone], colors) }]}>
      {compact ? (
        <Touchable aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)} style={strip.line}>
          <Icon name={icon} tone={tone} />
          {words}
          <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} tone="muted" />
        </Touchable>
      ) : (
        <View style={strip.line}>
          <Icon name={icon} tone={tone} />
          {words}
        </View>
      )}
      {children}
      {dismiss && <IconButton icon="close" tone="muted" label={dismiss.label} onPress={dismiss.onPress} />}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space, compact, target }) => ({
  strip: {
    minHeight: target,
    paddingEnd: compact ? 0 : space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  words: { flex: 1, paddingVertical: space.sm },
}));
