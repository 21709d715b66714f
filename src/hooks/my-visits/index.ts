export { useBacklogInList } from './useBacklogInList';
export { MY_VISITS_TABS, useMyVisits, type MyVisitsTab } from './useMyVisits';
