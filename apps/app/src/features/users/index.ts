export { PeoplePicker } from './people-picker';
export { UsersScreen } from './users-screen';
