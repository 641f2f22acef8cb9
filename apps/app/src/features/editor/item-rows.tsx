import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, makeStyles, Row, Stack, Text, Touchable } from '@/ui';

/** A short ruled list inside an editor. It draws nothing while it is empty. */
export function ItemRows({ children }: { children: ReactNode[] }) {
  const styles = useStyles();
  return children.length > 0 ? <View style={styles.rows}>{children}</View> : null;
}

interface ItemRowProps {
  label: string;
  detail?: string;
  onPress?(): void;
  /** Buttons of its own, beside the part that opens it. */
  children?: ReactNode;
}

export function ItemRow({ label, detail, onPress, children }: ItemRowProps) {
  const styles = useStyles();
  const words = (
    <>
      <Row gap="xs">
        <Text variant={onPress ? 'strong' : 'body'} tone={onPress ? 'brand' : 'ink'}>
          {label}
        </Text>
        {onPress && <Icon name="chevron-forward" size={16} tone="muted" />}
      </Row>
      {detail ? <Text variant="hint">{detail}</Text> : null}
    </>
  );
  return (
    <Row style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.words}>
          {words}
        </Touchable>
      ) : (
        <Stack style={styles.words}>{words}</Stack>
      )}
      {children}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space, target }) => ({
  rows: { borderTopWidth: 1, borderColor: colors.hairline },
  row: { minHeight: target, borderBottomWidth: 1, borderColor: colors.hairline },
  words: { flex: 1, justifyContent: 'center', paddingVertical: space.sm, paddingHorizontal: space.xs },
}));
