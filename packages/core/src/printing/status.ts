import type { Fault } from '../printers/index.ts';

export interface Status {
  fault: Fault | null;
  /** Whether everything sent has come out. Null where the printer cannot say. */
  finished: boolean | null;
}

/** How a printer is asked for its state on the connection that carries its jobs. */
export interface StatusQuestion {
  question: number[];
  /** Null until the answer is whole, and for anything that is not a printer's answer. */
  read(answer: number[]): Status | null;
  /** Whether every such printer answers, so that silence is a fault. */
  alwaysAnswers: boolean;
}
