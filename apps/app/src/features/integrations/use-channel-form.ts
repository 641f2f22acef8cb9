import type { Integrations } from '@visitor-sign/core/integrations';
import type { FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { useAction } from '@/features/console';
import { useDraftForm, useDraftKey } from '@/features/editor';
import { toast } from '@/platform/toast';
import { withoutBlankSecrets } from './secrets';
import { shared } from './strings';

interface ChannelFormOptions<Values> {
  schema: z.ZodType<object, Values>;
  stored: Integrations;
  valuesOf(stored: Integrations): Values;
}

/** The settings of the service that carries e-mail or texts: their form, and a way to remove them. */
export function useChannelForm<Values extends FieldValues>(
  service: 'smtp' | 'twilio',
  { schema, stored, valuesOf }: ChannelFormOptions<Values>,
) {
  const path = `integrations/${service}`;
  const save = useAction('integrations', (api, accountPath, input: object) =>
    api.put<Integrations>(`${accountPath}/${path}`, withoutBlankSecrets(input)),
  );
  const remove = useAction('integrations', (api, accountPath) => api.delete(`${accountPath}/${path}`));
  const draft = useDraftForm({
    draftKey: useDraftKey(path),
    schema,
    stored: valuesOf(stored),
    write: (input) => save.mutateAsync(input),
    valuesOf,
    onSaved: () => toast(shared('saved'), 'done'),
  });
  return { draft, remove: () => remove.mutateAsync(undefined) };
}
