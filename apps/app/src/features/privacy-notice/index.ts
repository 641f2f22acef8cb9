export { NoticeText } from './notice-text';
export { FetchedNotice, NoticeSource, PrivacyLink } from './privacy-link';
export { strings as noticeStrings } from './strings';
