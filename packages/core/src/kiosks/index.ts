export * from './cache.schema.ts';
export * from './contact-hash.ts';
export * from './door-time.ts';
export * from './fact-times.ts';
export * from './kiosks.schema.ts';
export * from './origin.schema.ts';
export * from './silence.ts';
export * from './sync.schema.ts';
