export { useDeliveryWarning, useMessaging } from './delivery';
export { DiagnosticsScreen } from './diagnostics-screen';
export { MessageRow } from './message-row';
export { RestoreNotice } from './restore-notice';
export { SilentKiosks } from './silent-kiosks';
