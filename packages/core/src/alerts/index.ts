export * from './alerts.schema.ts';
export * from './chat-line.ts';
export * from './flood.ts';
export * from './personal-channels.ts';
