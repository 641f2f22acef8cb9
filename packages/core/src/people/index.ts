export * from './identity.ts';
export * from './people.schema.ts';
