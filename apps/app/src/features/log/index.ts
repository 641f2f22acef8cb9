export { BadAddress } from './bad-address';
export { BuildingSelect, FilterSlot } from './controls';
export { LogScreen } from './log-screen';
export { describePeriod } from './period/describe';
export { PeriodSelect } from './period/period-select';
export { strings as logWords } from './strings';
export { type LogParams, openLog, useLogView } from './use-log-view';
export { useLiveReports, useReport } from './use-visits';
