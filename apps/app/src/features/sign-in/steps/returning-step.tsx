import { contactKinds, matchLabel, readContact } from '@visitor-sign/core/flow';
import type { Form } from '@visitor-sign/core/forms';
import type { ReturningMatch } from '@visitor-sign/core/visits';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/i18n';
import { Avatar, ChoiceRow, Divider, Heading, Stack, TextField } from '@/ui';
import { strings as detailStrings } from '../details/strings';
import { useIsolate } from '../isolate';
import { useReveal } from '../reveal';
import { Buttons, Waiting } from '../step-footer';
import { StepFrame } from '../step-frame';
import { strings as commonStrings } from '../strings';
import type { Flow } from '../use-flow';
import { strings } from './strings';
import { useLookup } from './use-lookup';

type MatchesProps = { matches: ReturningMatch[]; onAnswer: (match: ReturningMatch | null) => void };

function Matches({ matches, onAnswer }: MatchesProps) {
  const t = useStrings(strings);
  const isolate = useIsolate();
  const ref = useReveal(matches);
  const only = matches.length === 1 ? matches[0] : undefined;
  return (
    <View ref={ref} collapsable={false}>
      <Stack gap="md">
        <Heading level={2} align="center" live>
          {only ? t('areYou', { name: isolate(matchLabel(only, matches)) }) : t('whichAreYou')}
        </Heading>
        {only ? (
          <Buttons
            main={{ label: t('thatsMe'), onPress: () => onAnswer(only) }}
            other={{ label: t('someoneElse'), onPress: () => onAnswer(null) }}
          />
        ) : (
          <Stack>
            <Divider />
            {matches.map((match) => (
              <ChoiceRow
                key={match.token}
                label={matchLabel(match, matches)}
                leading={<Avatar name={match.name} />}
                onPress={() => onAnswer(match)}
              />
            ))}
            <ChoiceRow label={t('someoneElse')} onPress={() => onAnswer(null)} />
          </Stack>
        )}
      </Stack>
    </View>
  );
}

export function ReturningStep({ flow, form: { type } }: { flow: Flow; form: Form }) {
  const t = useStrings(strings);
  const word = useStrings(detailStrings);
  const common = useStrings(commonStrings);
  const { state, send, ports } = flow;
  const [typed, setTyped] = useState(state.visitor.contact);
  const [pressed, setPressed] = useState(false);
  const [waiting, setWaiting] = useState(false);
  const contact = readContact(type, typed, state.setup.country)?.value ?? null;
  const { matches, answered, lookUpNow } = useLookup(ports.findReturning, type.id, contact);
  const kinds = contactKinds(type);
  const only = kinds.length === 1 ? kinds[0] : undefined;
  const asking = matches.length > 0;

  const asSomeoneNew = () => send({ kind: 'identify', contact: typed, match: null });

  // An effect, so that typing on or leaving the step calls the wait off.
  useEffect(() => {
    if (!waiting || !contact) return;
    let wanted = true;
    void lookUpNow(contact).then((found) => {
      if (!wanted) return;
      setWaiting(false);
      if (found.length === 0) asSomeoneNew();
    });
    return () => {
      wanted = false;
    };
  }, [waiting]);

  const next = () => {
    setPressed(true);
    if (!answered) setWaiting(contact !== null);
    else if (!asking) asSomeoneNew();
  };
  const footer = (
    <>
      <Waiting reason={asking && pressed ? t('answerAbove') : null} />
      <Buttons
        main={{
          label: common('next'),
          variant: asking ? 'secondary' : 'primary',
          disabled: typed.trim() === '',
          busy: waiting,
          onPress: next,
        }}
        other={{ label: t('skip'), onPress: () => send({ kind: 'identify', contact: '', match: null }) }}
      />
    </>
  );
  return (
    <StepFrame flow={flow} title={t('returningTitle')} intro={t('returningIntro')} footer={footer}>
      <TextField
        label={only ? word(only) : t('contact')}
        kind={only ?? 'email'}
        autofill={state.setup.channel === 'phone'}
        autoFocus={!flow.preview}
        enterKeyHint="next"
        maxLength={254}
        value={typed}
        error={pressed && !contact ? (only ? word(`${only}Invalid`) : t('contactInvalid')) : undefined}
        onChange={(value) => {
          setTyped(value);
          setPressed(false);
          setWaiting(false);
          ports.activity?.();
        }}
        onSubmit={next}
      />
      {ports.Proof && !asking && (
        <ports.Proof onMatch={(match) => send({ kind: 'identify', contact: '', match })} />
      )}
      {asking && (
        <Matches matches={matches} onAnswer={(match) => send({ kind: 'identify', contact: typed, match })} />
      )}
    </StepFrame>
  );
}
