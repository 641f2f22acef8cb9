import { Link } from 'expo-router';
import { memo, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { webOnly } from '@/platform/access';
import { mouseOnly } from '@/platform/pointer';
import { Icon, type IconName, makeStyles, Stack, Text } from '@/ui';

/** Under a mouse the rows close up, so that more of an open group shows. */
export const closeRow = () => mouseOnly() && { minHeight: 32 };

interface NavLinkProps {
  path: string;
  current: boolean;
  icon: IconName;
  label: string;
  /** A second line, under the label. */
  detail?: string;
  count?: string;
  onPress?: () => void;
}

/** A real link, so that a browser can also open it in a new tab. Memoised, since a move changes only two. */
export const NavLink = memo(({ path, current, icon, label, detail, count, onPress }: NavLinkProps) => {
  const styles = useStyles();
  const [lit, setLit] = useState(false);
  return (
    // An `onPress` on the Link would replace its own, and the browser would then load the page anew.
    <Link href={path} asChild>
      <Pressable
        role="link"
        onPress={onPress}
        {...webOnly({ 'aria-current': current ? 'page' : undefined })}
        onHoverIn={() => setLit(true)}
        onHoverOut={() => setLit(false)}
        onPressIn={() => setLit(true)}
        onPressOut={() => setLit(false)}
        style={StyleSheet.flatten([
          styles.link,
          !detail && closeRow(),
          (lit || current) && styles.lit,
          current && styles.current,
        ])}
      >
        <Icon name={icon} tone={current ? 'brass' : 'muted'} />
        <Stack grow>
          <Text variant={current ? 'strong' : 'body'}>{label}</Text>
          {detail && (
            <Text variant="hint" lines={1}>
              {detail}
            </Text>
          )}
        </Stack>
        {count && (
          <Text variant="label" tone="brass" tabular>
            {count}
          </Text>
        )}
      </Pressable>
    </Link>
  );
});

const useStyles = makeStyles(({ colors, space, target }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target,
    paddingStart: space.xl - 2,
    paddingEnd: space.lg,
    borderStartWidth: 2,
    borderColor: 'transparent',
    outlineColor: colors.ink,
    outlineOffset: -2,
  },
  lit: { backgroundColor: colors.sunken },
  current: { borderColor: colors.brass },
}));
