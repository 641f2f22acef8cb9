export { UnsubscribeScreen } from './unsubscribe-screen';
