export { SwipeToConfirm } from './SwipeToConfirm';
