export { ChangeLists } from './change-lists';
export { FromFileButton, InviteesFromFile } from './invitees-from-file';
export { ImportStaff, ImportWatchlist } from './list-imports';
export { SavingProgress } from './saving-progress';
export { figure } from './strings';
