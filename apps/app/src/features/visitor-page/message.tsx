import type { ReactNode } from 'react';
import { Heading, type IconName, Medallion, Ornament, Screen, Stack, Text } from '@/ui';

type MessageProps = {
  icon?: IconName;
  title: string;
  detail?: string | null;
  above?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
};

/** A whole screen that says one thing. */
export function Message({ icon, title, detail, above, footer, children }: MessageProps) {
  return (
    <Screen tone="field" centered width="narrow" footer={footer}>
      {above}
      <Stack gap="md" align="center">
        {icon && <Medallion name={icon} tone="brass" />}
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
