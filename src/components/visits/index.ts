export { Timeline } from './Timeline';
export { eventTones, TimelineRow } from './TimelineRow';
export { useVisitWords } from './useVisitWords';
export { VisitCard } from './VisitCard';
export { PurposeField } from './PurposeField';
