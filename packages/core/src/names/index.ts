export * from './across-scripts.ts';
export * from './fold.ts';
export * from './search.ts';
export * from './short-name.ts';
