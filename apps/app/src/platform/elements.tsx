/** React Native's `View` and `Text`, of which a browser has lighter twins. */
export { Text as Words, View as Box } from 'react-native';
