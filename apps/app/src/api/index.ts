export { connectionAdvice } from '@/platform/connection-advice';
export { getServerAddress, needsServerAddress, setServerAddress } from '@/platform/server-address';
export {
  type Client,
  type ClientOptions,
  createClient,
  type Query,
  type RequestOptions,
  type Upload,
} from './client';
export { ApiError } from './error';
export { type LiveStatus, openLive } from './live';
export { useLive } from './use-live';
