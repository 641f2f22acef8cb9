import { translated } from '@visitor-sign/core/common';
import { useState } from 'react';
import { recordSignIn } from '@/features/device';
import { useLanguage, useStrings } from '@/i18n';
import { ChoiceRow, Divider, Icon, Stack, TextField } from '@/ui';
import { Question } from './question';
import type { SceneProps } from './scenes';
import { strings } from './strings';
import { useWrite } from './use-write';

/** Welcome's express buttons again, for someone who wants to leave a name. */
export function NamedExpress({ config, onDone, onHome }: SceneProps) {
  const t = useStrings(strings);
  const { language } = useLanguage();
  const [name, setName] = useState('');
  const { write, failure } = useWrite(onDone);
  const announce = (expressButtonId: string) =>
    write(() => recordSignIn(config, { expressButtonId, name: name.trim(), channel: 'express', language }), {
      kind: 'announced',
    });
  return (
    <Question title={t('expressTitle')} onBack={onHome} failure={failure}>
      <TextField
        label={t('yourName')}
        optional
        kind="name"
        autofill={false}
        autoFocus
        maxLength={200}
        value={name}
        onChange={setName}
      />
      <Stack>
        <Divider />
        {config.expressButtons.map((button) => (
          <ChoiceRow
            key={button.id}
            prominent
            leading={<Icon name="bell" tone="brand" />}
            label={translated(button, 'label', language)}
            onPress={() => announce(button.id)}
          />
        ))}
      </Stack>
    </Question>
  );
}
