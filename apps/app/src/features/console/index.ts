export { ConsolePage } from './console-page';
export { applyServerError, errorMessage, showError } from './errors';
export { FormError } from './form-error';
export { LiveProvider, useLiveStatus, useVisitEvents, type VisitEvents } from './live-provider';
export { Loaded } from './loaded';
export { fetchList, useAccountQuery, useAction, useList, useOne, useRemove, useSave } from './queries';
export type { Resource, Resources } from './resources';
export * from './time';
export { type UrlParams, useUrlParams } from './url-params';
