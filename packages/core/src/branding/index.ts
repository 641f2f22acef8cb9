export * from './branding.schema.ts';
export * from './contrast.ts';
