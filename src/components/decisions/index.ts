export { DecisionButtons } from './DecisionButtons';
export { LeftButton } from './LeftButton';
