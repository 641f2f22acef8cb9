export { DownloadStatus } from './download-status';
export { useDownload } from './use-download';
