import { checksPass, currentStep, type FlowSetup, type FlowState, startFlow } from '@visitor-sign/core/flow';
import { type ComponentType, useEffect, useEffectEvent } from 'react';
import { useStrings } from '@/i18n';
import { ErrorState, LoadingState } from '@/ui';
import type { SignInPorts } from './ports';
import { useLaterSteps } from './preload';
import { StepFrame, StepShell } from './step-frame';
import { DetailsStep } from './steps/details-step';
import { ReturningStep } from './steps/returning-step';
import { SignOutFirst } from './steps/sign-out-first';
import { Told } from './steps/told';
import { TypeStep } from './steps/type-step';
import { strings } from './strings';
import { type Flow, useFlow } from './use-flow';

/** All but the ports is read once, so that a change of configuration never lands in the middle of a form. */
export type SignInFlowProps = Omit<FlowSetup, 'recognises'> & {
  ports: SignInPorts;
  preview?: boolean;
  /** Turns the fresh state into the one to start from, such as a restored draft. */
  begin?: (fresh: FlowState) => FlowState;
  /** Another way to ask, which shows `Steps` for whatever it leaves to the usual screens. */
  Asker?: ComponentType<{ flow: Flow }>;
};

export function SignInFlow(props: SignInFlowProps) {
  const { ports, preview = false, begin = (fresh) => fresh, Asker = Steps, ...setup } = props;
  const recognises = ports.findReturning !== undefined;
  const flow = useFlow(() => begin(startFlow({ ...setup, recognises })), ports, preview);
  return <Asker flow={flow} />;
}

export function Steps({ flow }: { flow: Flow }) {
  const { kind } = flow.state.phase;
  if (kind === 'finished' || kind === 'cancelled') return null;
  return (
    <StepShell flow={flow}>
      <CurrentStep flow={flow} />
    </StepShell>
  );
}

function CurrentStep({ flow }: { flow: Flow }) {
  const t = useStrings(strings);
  const { ports } = flow;
  const later = useLaterSteps();
  const { form, phase } = flow.state;
  const step = currentStep(flow.state);

  // While the visitor types, so that the check works even if the network is gone by then.
  const prepare = form && checksPass(flow.state.setup, form) && later.steps?.preparePassCheck;
  const currentPorts = useEffectEvent(() => ports);
  useEffect(() => {
    if (prepare) prepare(currentPorts());
  }, [prepare]);

  if (phase.kind === 'told') return <Told flow={flow} result={phase.result} />;
  if (phase.kind === 'signOutFirst') return <SignOutFirst flow={flow} visitId={phase.visitId} />;
  if (!form || step.kind === 'type') return <TypeStep flow={flow} />;

  // Each person of a group starts on blank screens.
  const key = `${flow.state.group?.previous.visitId} ${flow.state.at}`;
  if (step.kind === 'returning') return <ReturningStep key={key} flow={flow} form={form} />;
  if (step.kind === 'details') return <DetailsStep key={key} flow={flow} form={form} />;
  if (later.steps) return <later.steps.LaterStep key={key} flow={flow} form={form} step={step} />;
  return (
    <StepFrame flow={flow} title={t('almostThere')}>
      {later.failed ? <ErrorState message={t('stepNotLoaded')} onRetry={later.retry} /> : <LoadingState />}
    </StepFrame>
  );
}
