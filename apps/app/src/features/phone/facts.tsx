import { Divider, Row, Stack, Text } from '@/ui';

/** Labelled values between hairlines. Those without a value are left out. */
export function Facts({ facts }: { facts: [label: string, value: string | null | undefined][] }) {
  return (
    <Stack>
      <Divider />
      {facts.map(([label, value]) =>
        value ? (
          <Stack key={label}>
            <Row gap="lg" padY="sm">
              <Text variant="caps" tone="brass">
                {label}
              </Text>
              <Stack grow align="end">
                <Text align="end">{value}</Text>
              </Stack>
            </Row>
            <Divider />
          </Stack>
        ) : null,
      )}
    </Stack>
  );
}
