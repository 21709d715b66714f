export { ListGap } from './ListGap';
export { Revealable } from './Revealable';
export { Screen } from './Screen';
export { Section } from './Section';
export { listStyles } from './list-styles';
export { Scroller } from './Scroller';
