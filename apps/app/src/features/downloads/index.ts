export { DownloadStatus } from './download-status';
export { type Download, useDownload } from './use-download';
