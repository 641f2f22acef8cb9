export { registerLiveSocket } from './live.socket.ts';
