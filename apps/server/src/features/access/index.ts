export type { AccountRow } from './access.repository.ts';
export * from './access.service.ts';
