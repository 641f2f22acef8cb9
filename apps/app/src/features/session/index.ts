export { EntranceFrame } from './entrance-frame';
export { useSession } from './session-context';
export { SessionGate } from './session-gate';
export { ROLL_CALLS, renewSession, startSession } from './session-store';
