export * from './bitmap.ts';
export * from './engine.ts';
export * from './label.ts';
export * from './renderer.ts';
