export { EntranceFrame } from './entrance-frame';
export { type StaffSession, useSession } from './session-context';
export { SessionGate } from './session-gate';
export { ROLL_CALLS, renewSession, restoreSession, startSession, useSessionStore } from './session-store';
