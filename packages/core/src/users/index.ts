export * from './credentials.ts';
export * from './roles.ts';
export * from './users.schema.ts';
