export { AlarmField } from './alarm-field';
export { ExitDiagram } from './exit-diagram';
export { SafetyPanel } from './safety-panel';
export { safetyStrings } from './strings';
