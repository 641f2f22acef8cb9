import { contactKinds, goesOnWithHost, keptMatch, maskedDetails } from '@visitor-sign/core/flow';
import type { Form } from '@visitor-sign/core/forms';
import { useMemo, useState } from 'react';
import { PrivacyLink } from '@/features/privacy-notice';
import { useStrings } from '@/i18n';
import { Checkbox } from '@/ui';
import { DetailsForm } from '../details/details-form';
import { useDetailsForm } from '../details/use-details-form';
import { StepFooter, Waiting } from '../step-footer';
import { StepFrame } from '../step-frame';
import type { Flow } from '../use-flow';
import { strings } from './strings';

export function DetailsStep({ flow, form }: { flow: Flow; form: Form }) {
  const t = useStrings(strings);
  const { state, send, ports } = flow;
  const { visitor, setup } = state;
  const match = keptMatch(visitor);
  const masks = useMemo(() => maskedDetails(form, match), [form, match]);
  // Only where it was said as the step opened, so that nothing moves while the visitor types.
  const [announced] = useState(() => goesOnWithHost(state));
  const goesOn = announced && goesOnWithHost(state);
  const details = useDetailsForm({
    form,
    country: setup.country,
    initial: visitor.draft,
    masks,
    onChange(draft) {
      const edited = send({ kind: 'edit', draft });
      if (goesOn && draft.host && edited.at === state.at) send({ kind: 'next' });
      // The machine answers a change of name by taking the prefilled answers out, or putting them back.
      return edited.visitor.draft;
    },
  });
  const atDesk = setup.channel === 'desk';
  const focus = visitor.draft.person.name ? 'host' : 'person.name';
  return (
    <StepFrame
      flow={flow}
      title={t(atDesk ? 'visitorDetails' : match ? 'welcomeBack' : 'detailsTitle')}
      intro={announced ? t('hostGoesOn') : undefined}
      footer={
        <StepFooter
          flow={flow}
          wait={!details.valid}
          beforeNext={() => send({ kind: 'edit', draft: details.read() })}
        >
          <Waiting reason={details.missing} />
        </StepFooter>
      }
    >
      <DetailsForm
        details={details}
        searchHosts={ports.searchHosts}
        focus={flow.preview ? undefined : focus}
        asksName={setup.invited?.asksName}
        autofill={setup.channel === 'phone'}
      >
        {(contactKinds(form.type).length > 0 || setup.channel === 'phone') && !atDesk && (
          <Checkbox
            label={t('remember')}
            hint={t('rememberHint')}
            value={visitor.remember}
            onChange={(remember) => send({ kind: 'remember', remember })}
          />
        )}
        <PrivacyLink />
      </DetailsForm>
    </StepFrame>
  );
}
