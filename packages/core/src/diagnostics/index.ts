export * from './backups.ts';
export * from './clock.ts';
export * from './diagnostics.schema.ts';
