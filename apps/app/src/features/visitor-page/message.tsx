import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading, Icon, type IconName, makeStyles, Ornament, Screen, Stack, Text } from '@/ui';

type MessageProps = {
  icon?: IconName;
  title: string;
  detail?: string | null;
  above?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
};

const useStyles = makeStyles(({ colors, space }) => ({
  medallion: { padding: space.lg, borderRadius: space.huge, borderWidth: 1, borderColor: colors.brass },
}));

/** A whole screen that says one thing. */
export function Message({ icon, title, detail, above, footer, children }: MessageProps) {
  const styles = useStyles();
  return (
    <Screen tone="field" centered width="narrow" footer={footer}>
      {above}
      <Stack gap="md" align="center">
        {icon && (
          <View style={styles.medallion}>
            <Icon name={icon} tone="brass" />
          </View>
        )}
        <Heading key={title} align="center" focusOnMount>
          {title}
        </Heading>
        <Ornament />
        {detail ? <Text align="center">{detail}</Text> : null}
      </Stack>
      {children}
    </Screen>
  );
}
