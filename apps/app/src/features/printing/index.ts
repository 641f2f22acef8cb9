export { LabelPreview } from './label-preview';
export { PrintAlerts } from './print-alerts';
export { PrinterHealth } from './printer-health';
export { PrinterSections } from './printer-sections';
export { NotPrintedTag, ReprintButton, useUnprinted } from './unprinted';
export { VisitLabels } from './visit-labels';
