import { MAX_ANSWER_LENGTH } from '@visitor-sign/core/fields';
import { type Detail, MAX_DETAIL_LENGTH } from '@visitor-sign/core/voice';
import { HostPicker } from '@/features/sign-in';
import { useStrings } from '@/i18n';
import { TextField } from '@/ui';
import type { TalkProps } from './answers';
import { strings } from './strings';

type ByHandProps = TalkProps & { detail: Detail; onSubmit: () => void };

/** The keyboard for one question, after which the conversation goes on. */
export function ByHand({ flow, talk, dispatch, detail, onSubmit }: ByHandProps) {
  const t = useStrings(strings);
  const { kind, label, required } = detail;
  const field = { label, required, optional: !required, autoFocus: true };
  if (kind === 'host')
    return (
      <HostPicker
        {...field}
        value={null}
        search={flow.ports.searchHosts}
        onSearching={flow.ports.activity}
        onChange={(host) =>
          host && dispatch({ kind: 'give', answer: { value: host.id, label: host.name, host } })
        }
      />
    );
  const essay = detail.field?.kind === 'essay';
  return (
    <TextField
      {...field}
      kind={kind === 'name' || kind === 'email' || kind === 'phone' ? kind : 'text'}
      autofill={false}
      multiline={essay}
      counter={essay}
      maxLength={essay ? MAX_ANSWER_LENGTH.essay : MAX_DETAIL_LENGTH}
      value={talk.typed}
      error={talk.slip === 'invalid' || talk.slip === 'needed' ? t(talk.slip) : undefined}
      onChange={(text) => dispatch({ kind: 'type', text })}
      onSubmit={essay ? undefined : onSubmit}
    />
  );
}
