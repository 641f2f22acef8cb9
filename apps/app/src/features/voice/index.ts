export { VoiceSignIn } from './voice-sign-in';
