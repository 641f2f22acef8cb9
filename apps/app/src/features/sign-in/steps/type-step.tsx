import { translated } from '@visitor-sign/core/common';
import { useLanguage, useStrings } from '@/i18n';
import { ChoiceRow, Divider, EmptyState, Ornament, Stack } from '@/ui';
import { StepFrame } from '../step-frame';
import { strings } from '../strings';
import type { Flow } from '../use-flow';

export function TypeStep({ flow }: { flow: Flow }) {
  const t = useStrings(strings);
  const { language } = useLanguage();
  const { setup, form } = flow.state;
  return (
    <StepFrame flow={flow} centered title={t('typeTitle')}>
      <Ornament />
      {setup.forms.length === 0 ? (
        <EmptyState title={t('noTypes')} message={t('askReception')} />
      ) : (
        <Stack>
          <Divider />
          {setup.forms.map(({ type }) => (
            <ChoiceRow
              key={type.id}
              prominent
              label={translated(type, 'name', language)}
              selected={type.id === form?.type.id}
              onPress={() => flow.send({ kind: 'pickType', visitorTypeId: type.id })}
            />
          ))}
        </Stack>
      )}
    </StepFrame>
  );
}
