export { ProgressBar } from './ProgressBar';
export { Track } from './Track';
