export { ChangeLists } from './change-lists';
export { InviteesFromFile } from './invitees-from-file';
export { ImportStaff, ImportWatchlist } from './list-imports';
export { SavingProgress } from './saving-progress';
