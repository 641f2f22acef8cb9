export { PinForm } from './pin-form';
export { ProfileScreen } from './profile-screen';
export { StaffPass } from './staff-pass';
