import type { ReactNode } from 'react';
import { useStrings } from '@/i18n';
import { Button, Heading, Notice, Ornament, Row, Screen, Stack } from '@/ui';
import { strings } from './strings';

type QuestionProps = {
  title: string;
  onBack: () => void;
  /** Stands opposite Back. */
  aside?: ReactNode;
  failure?: string;
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of the kiosk's short screens: a way back, and one question. */
export function Question({ title, onBack, aside, failure, footer, children }: QuestionProps) {
  const t = useStrings(strings);
  const header = (
    <Row justify="between" gap="sm">
      <Button variant="quiet" small icon="back" label={t('back')} onPress={onBack} />
      {aside}
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      <Stack gap="sm">
        <Heading key={title} align="center" focusOnMount>
          {title}
        </Heading>
        <Ornament />
      </Stack>
      {failure ? <Notice tone="danger" message={failure} /> : null}
      {children}
    </Screen>
  );
}
