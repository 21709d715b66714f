export { MainAction } from './MainAction';
export { VisitPane } from './VisitPane';
export { VisitRecord } from './VisitRecord';
