import { type FlowSetup, startFlow, stepsOf } from '@visitor-sign/core/flow';
import type { Form } from '@visitor-sign/core/forms';
import type { ReactElement } from 'react';
import type { SignInPorts } from './ports';
import { SignInFlow } from './sign-in-flow';

const NO_PORTS: SignInPorts = {
  searchHosts: () => [],
  findReturning: async () => [],
  submit: async () => undefined,
  finish() {},
  cancel() {},
};

/** Without whatever would start the camera or fetch a file. */
const silent = (form: Form): Form => ({
  ...form,
  type: { ...form.type, vaccCheck: false, photo: 'off' },
  agreements: form.agreements.slice(0, 1).map((one) => ({ ...one, videoUrl: null, diagramUrl: null })),
});

/** Each step of a form, blank and joined to nothing, for a kiosk to draw offstage. */
export function blankSteps(form: Form, country: string | null): ReactElement[] {
  const setup = { forms: [silent(form)], country, channel: 'kiosk' } satisfies Partial<FlowSetup>;
  return stepsOf(startFlow({ ...setup, recognises: true })).map((_, at) => (
    <SignInFlow key={at} {...setup} preview ports={NO_PORTS} begin={(fresh) => ({ ...fresh, at })} />
  ));
}
