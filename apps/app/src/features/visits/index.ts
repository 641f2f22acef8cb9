export { ArrivalAlerts } from './alerts/arrival-alerts';
export { OnSiteScreen } from './on-site/on-site-screen';
export { ReviewScreen } from './review/review-screen';
export { useFollowVisits, useVisitList } from './visit-lists';
