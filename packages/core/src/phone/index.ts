export * from './codes.ts';
export * from './door.schema.ts';
export * from './host-search.ts';
export * from './lifetimes.ts';
export * from './pass.schema.ts';
export * from './posters.schema.ts';
export * from './remembered.ts';
export * from './saved-flow.ts';
