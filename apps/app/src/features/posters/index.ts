export { PostersScreen } from './posters-screen';
