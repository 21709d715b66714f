export { RollCallButton } from './RollCallButton';
