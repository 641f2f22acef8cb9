export { HostReplyNote } from './host-reply-note';
