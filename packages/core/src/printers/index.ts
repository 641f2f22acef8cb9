export * from './address.ts';
export * from './faults.ts';
export * from './models.ts';
export * from './printers.schema.ts';
