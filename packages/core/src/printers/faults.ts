/** Why a label did not print. These sentences are all that is ever told of what a printer answered. */
export const FAULTS = {
  unreachable: 'The printer does not answer. Check that it is on and on the network.',
  stalled: 'The printer stopped taking the job. Switch it off and on again.',
  silent: 'The printer gives no status, as when it is open or out of labels. Look before you reprint.',
  paperOut: 'The printer is out of paper. Load a new roll.',
  coverOpen: 'The printer’s cover is open. Close it.',
  wrongRoll: 'The printer holds another roll than the entry point’s setting. Change one of them.',
  jammed: 'The paper or the cutter is jammed. Clear it.',
  ribbonOut: 'The printer is out of ribbon. Load a new one.',
  paused: 'The printer is paused or offline. Press its Pause or Feed button.',
  forbidden: 'The printer’s address is not one that a printer may have. Correct it under Buildings.',
  late: 'It could not be printed while the visitor was at the door.',
  interrupted: 'Printing was interrupted. Look at the printer before you reprint.',
} as const;

export type Fault = keyof typeof FAULTS;
export const FAULT_NAMES = Object.keys(FAULTS) as [Fault, ...Fault[]];

export class PrinterFault extends Error {
  readonly fault: Fault;

  constructor(fault: Fault) {
    super(FAULTS[fault]);
    this.fault = fault;
  }
}
