export { EmergencySection } from './building-section';
export { EmergencyScreen } from './emergency-screen';
export { EmergencyStrip } from './emergency-strip';
export { hearRollCall } from './store';
