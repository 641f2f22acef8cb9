export { useAppCopy, useKeepAppCopy } from './app-copy-store';
