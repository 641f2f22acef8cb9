import { type FlowState, startFlow, stepsOf } from '@visitor-sign/core/flow';
import { rememberedFlow, restoreFlow, saveFlow } from '@visitor-sign/core/phone';
import { useState } from 'react';
import { useStore } from 'zustand';
import { fetchedPassFacts, SignInFlow, type SignInPorts } from '@/features/sign-in';
import { Notice, Stack } from '@/ui';
import { useExplanation } from './refused';
import { finish, submit } from './sitting/delivery';
import { hostSearch } from './sitting/host-search';
import { asInvited, invitedFlow } from './sitting/invited';
import { entryOf, putDraft, putEntry, type Sitting } from './sitting/sitting';

/** Where a sign-in at this door starts from. Only the phone's owner is filled in, and never a companion. */
export function flowAt({ door, store }: Sitting): FlowState {
  const { draft, memory, entries } = store.getState();
  const fresh = startFlow({ forms: door.forms, country: door.country, channel: 'phone', recognises: false });
  if (draft) return restoreFlow(fresh, draft);
  return memory?.earlier && entries.length === 0
    ? rememberedFlow(fresh, memory.earlier, memory.token)
    : fresh;
}

export function Steps({ sitting }: { sitting: Sitting }) {
  const { door, api, store } = sitting;
  const explain = useExplanation();
  const refusal = useStore(store, (state) => state.refusal);
  const [searchHosts] = useState(() => hostSearch(api));
  const [invited] = useState(() => {
    const left = invitedFlow(sitting);
    return left && stepsOf(left.start).length > 0 ? left : null;
  });
  function begin() {
    const { draft } = store.getState();
    if (!invited) return flowAt(sitting);
    return draft ? restoreFlow(invited.start, draft) : invited.start;
  }
  const [passFacts] = useState(() => fetchedPassFacts(() => api.get('/phone/pass-rules')));
  const ports: SignInPorts = {
    searchHosts,
    passFacts,
    explain,
    submit: ({ id, arrival }) => submit(sitting, id, invited ? asInvited(arrival, invited.guest) : arrival),
    finish: (result) => finish(sitting, result),
    cancel() {
      putDraft(sitting, undefined);
      store.setState(({ entries }) => ({ view: entries.length > 0 ? 'passes' : 'home', refusal: null }));
    },
    changed(state) {
      const { phase } = state;
      if (phase.kind !== 'finished' && phase.kind !== 'cancelled') putDraft(sitting, saveFlow(state));
      const told = phase.kind === 'told' && entryOf(sitting, phase.result.visitId);
      if (told)
        void putEntry(sitting, told.id, {
          ...told,
          message: phase.result.message,
          title: phase.result.title,
        });
    },
    // Without this the host is still told, a few minutes later.
    endGroup: (id) => void api.post(`/phone/groups/${id}/end`).catch(() => {}),
    mediaUri: api.mediaUri,
  };
  return (
    <>
      {refusal ? (
        <Stack pad="sm">
          <Notice tone="danger" message={explain(refusal)} />
        </Stack>
      ) : null}
      <SignInFlow forms={door.forms} country={door.country} channel="phone" ports={ports} begin={begin} />
    </>
  );
}
