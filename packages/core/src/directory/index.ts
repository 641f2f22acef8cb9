export * from './directory.schema.ts';
export * from './sync-plan.ts';
