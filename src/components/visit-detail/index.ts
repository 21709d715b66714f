export { useNextStep } from './useNextStep';
export { VisitPane } from './VisitPane';
export { VisitRecord } from './VisitRecord';
