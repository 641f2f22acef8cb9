export * from './auto-sign-out.ts';
export * from './codes.ts';
export * from './sign-in.schema.ts';
export * from './signature.ts';
export * from './status.ts';
export * from './stays.ts';
export * from './visits.schema.ts';
