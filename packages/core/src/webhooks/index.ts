export * from './events.ts';
export * from './webhooks.schema.ts';
