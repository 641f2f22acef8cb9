export { AlertScreen } from './alert-screen';
export { ChannelSwitches } from './channel-switches';
