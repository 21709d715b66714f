export { ConnectionPill } from './ConnectionPill';
export { InnerHeader } from './InnerHeader';
export { MainHeader } from './MainHeader';
