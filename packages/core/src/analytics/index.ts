export * from './analytics.schema.ts';
export * from './chart.ts';
