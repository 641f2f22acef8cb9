import type { ComponentProps } from 'react';
import { Box } from '@/platform/elements';
import { Icon } from './icon';
import { makeStyles } from './theme-provider';

const useStyles = makeStyles(({ colors, space }) => ({
  ring: { padding: space.lg, borderRadius: space.huge, borderWidth: 1, borderColor: colors.brass },
}));

/** An icon in a brass ring, above a screen that says one thing. */
export function Medallion(icon: ComponentProps<typeof Icon>) {
  return (
    <Box style={useStyles().ring}>
      <Icon {...icon} />
    </Box>
  );
}
