export * from './buildings.schema.ts';
export * from './opening-hours.ts';
