export { AwayRow } from './AwayRow';
export { BackgroundRows } from './BackgroundRows';
