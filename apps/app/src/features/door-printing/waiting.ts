import type { PrintJob } from '@visitor-sign/core/printing';
import { create } from 'zustand';

const REMEMBERED = 20;

interface Waiting {
  /** The latest to sign in or out here, whose labels are this tablet's business. */
  visitIds: string[];
  /** The last label that did not come out. */
  missed: { kind: PrintJob['kind'] } | null;
}

export const useWaiting = create<Waiting>(() => ({ visitIds: [], missed: null }));

export const expectLabels = (visitId: string) =>
  useWaiting.setState(({ visitIds }) => ({ visitIds: [visitId, ...visitIds.slice(0, REMEMBERED)] }));

export const tellMissed = (kind: PrintJob['kind']) => useWaiting.setState({ missed: { kind } });
