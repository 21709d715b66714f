export { SwipeRow } from './SwipeRow';
export { SwipeToConfirm } from './SwipeToConfirm';
