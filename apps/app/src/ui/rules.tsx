import { Box } from '@/platform/elements';
import { Row } from './stack';
import { makeStyles } from './theme-provider';

const useStyles = makeStyles(({ colors, space }) => ({
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.hairline },
  rule: { width: space.xxxl, height: 1, backgroundColor: colors.brass },
  diamond: { width: 7, height: 7, backgroundColor: colors.brass, transform: [{ rotate: '45deg' }] },
}));

export function Divider() {
  return <Box style={useStyles().divider} />;
}

export function Ornament() {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="md" justify="center">
      <Box style={styles.rule} />
      <Box style={styles.diamond} />
      <Box style={styles.rule} />
    </Row>
  );
}
