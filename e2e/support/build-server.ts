// Before the workers start, or each would find the bundle stale and replace it under the others.
export { buildServer as default } from '../../scripts/package/server-build.ts';
