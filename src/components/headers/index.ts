export { InnerHeader } from './InnerHeader';
