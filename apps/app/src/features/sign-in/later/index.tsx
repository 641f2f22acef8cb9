import type { Step } from '@visitor-sign/core/flow';
import type { Form } from '@visitor-sign/core/forms';
import type { Flow } from '../use-flow';
import { VaccinationStep } from '../vaccination/vaccination-step';
import { AgreementStep } from './agreement-step';
import { PhotoStep } from './photo-step';
import { SignatureStep } from './signature-step';

export { loadPassReader } from '../vaccination/load-reader';
export { preparePassCheck } from '../vaccination/use-pass-check';

/** The steps after details. They bring the camera and the video player, so they are a bundle of their own. */
export function LaterStep({ flow, form, step }: { flow: Flow; form: Form; step: Step }) {
  if (step.kind === 'vaccination') return <VaccinationStep flow={flow} form={form} />;
  if (step.kind === 'agreement') return <AgreementStep flow={flow} agreement={step.agreement} />;
  if (step.kind === 'signature') return <SignatureStep flow={flow} />;
  return <PhotoStep flow={flow} required={form.type.photo === 'required'} />;
}
