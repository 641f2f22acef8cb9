export * from './local-time.ts';
export * from './offsets.ts';
export * from './time.schema.ts';
export * from './typed-time.ts';
export * from './zones.ts';
