import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { makeStyles } from './theme-provider';

const DOUBLE_TAP_MS = 500;

const useStyles = makeStyles(({ target, space }) => ({
  screen: { position: 'absolute', inset: 0 },
  footer: { position: 'absolute', start: 0, end: 0, bottom: 0, height: target + space.xxxl },
}));

/** Takes the second half of a double tap, which would land on the screen that the first half opened. */
export function DoubleTapShield({ over = 'screen' }: { over?: 'screen' | 'footer' }) {
  const styles = useStyles();
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up ? <View onStartShouldSetResponder={() => true} style={styles[over]} /> : null;
}
