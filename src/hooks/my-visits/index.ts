export { MY_VISITS_TABS, useMyVisits, type MyVisitsTab } from './useMyVisits';
