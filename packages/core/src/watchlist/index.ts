export * from './matching.ts';
export * from './watchlist.schema.ts';
