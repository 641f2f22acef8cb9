export { connectionAdvice } from '@/platform/connection-advice';
export { getServerAddress, needsServerAddress, setServerAddress } from '@/platform/server-address';
export { readAddress } from './address';
export {
  type Client,
  createClient,
  type Query,
  type RequestOptions,
} from './client';
export { ApiError, isPassing } from './error';
export { type LiveStatus, openLive } from './live';
export { useLive } from './use-live';
