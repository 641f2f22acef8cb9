export type { Configuration } from './configuration.model.ts';
export * from './configuration.service.ts';
export * from './kinds.ts';
export * from './resource.routes.ts';
