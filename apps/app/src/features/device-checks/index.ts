export { DeviceChecks } from './device-checks';
