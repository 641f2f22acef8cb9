export { ArrivalAlerts } from './alerts/arrival-alerts';
export { useBuildings } from './buildings';
export { DeskForm } from './editing/desk-form';
export { FormDialog } from './editing/form-dialog';
export { useHostSearch } from './editing/host-search';
export { useDeskSignIn } from './editing/use-desk-sign-in';
export { OnSiteScreen } from './on-site/on-site-screen';
export { ReviewScreen } from './review/review-screen';
export { useFollowVisits, useVisitList } from './visit-lists';
