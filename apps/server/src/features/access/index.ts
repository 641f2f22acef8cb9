export { type AccountRow, listAccountIds } from './access.repository.ts';
export * from './access.service.ts';
