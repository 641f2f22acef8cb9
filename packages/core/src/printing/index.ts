export * from './brother-snmp.ts';
export * from './contents.ts';
export * from './due.ts';
export * from './encode.ts';
export * from './jobs.schema.ts';
export * from './link.ts';
export * from './send.ts';
export * from './turns.ts';
