import { currentStep } from '@visitor-sign/core/flow';
import type { Guest } from '@visitor-sign/core/invitations';
import type { KioskConfig } from '@visitor-sign/core/kiosks';
import { useState } from 'react';
import type { SignInPorts } from '@/features/sign-in';
import { guestByEmail, mayTry } from './look-up';

const NOTHING_SHOWN = {
  company: null,
  maskedEmail: null,
  maskedPhone: null,
  answers: {},
  maskedFieldIds: [],
  agreementVersions: {},
};

/** Lets the ordinary returning check find an invitation. `guest` is set once the visitor has said that it is theirs. */
export function useRecognisedGuest(
  config: KioskConfig,
  usual: SignInPorts,
): { guest?: Guest; ports: SignInPorts } {
  const [guest, setGuest] = useState<Guest>();
  const ports: SignInPorts = {
    ...usual,
    async findReturning(query) {
      const found = mayTry(config, query.contact) ? guestByEmail(config, query.contact) : undefined;
      const name = found?.prepared.name;
      if (found && name) return [{ ...NOTHING_SHOWN, token: found.invitationId, name }];
      return (await usual.findReturning?.(query)) ?? [];
    },
    changed(state) {
      usual.changed?.(state);
      const { contact, match, draft } = state.visitor;
      if (state.group || currentStep(state).kind !== 'details') return;
      const found = contact ? guestByEmail(config, contact) : undefined;
      // An invitation to a bare address has no name to ask about.
      const theirs = match
        ? match.token === found?.invitationId
        : !found?.prepared.name && !draft.person.name;
      if (theirs) setGuest(found);
    },
  };
  return { guest, ports };
}
