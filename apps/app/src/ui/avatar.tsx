import { Image } from 'react-native';
import { Box } from '@/platform/elements';
import { Text } from './text';
import { makeStyles, useTheme } from './theme-provider';

export type AvatarProps = { name: string; uri?: string | null; size?: number };

const useStyles = makeStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sunken,
  },
}));

function monogram(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return (
    initials.length > 1 ? `${initials[0]}${initials[initials.length - 1]}` : initials.join('')
  ).toUpperCase();
}

/** A portrait or monogram. Screen readers skip it, so the name must stand beside it. */
export function Avatar({ name, uri, size }: AvatarProps) {
  const { target, space } = useTheme();
  const side = size ?? target - space.md;
  const square = { width: side, height: side };
  return (
    <Box aria-hidden style={[useStyles().circle, square, { borderRadius: side / 2 }]}>
      {uri ? (
        <Image source={{ uri }} style={square} />
      ) : (
        <Text
          variant="section"
          tone="brand"
          allowFontScaling={false}
          style={{ fontSize: side * 0.4, lineHeight: side * 0.5, top: side * 0.05 }}
        >
          {monogram(name)}
        </Text>
      )}
    </Box>
  );
}
