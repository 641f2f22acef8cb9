export * from './branding.schema.ts';
