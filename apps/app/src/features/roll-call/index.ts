export { titleOf } from './describe';
export { Caveats, UnsentNotice } from './notices';
export { RollCall } from './roll-call';
export { sendUnqueued } from './send-unqueued';
export { StandbyActions } from './standby';
export type { Warden } from './warden';
