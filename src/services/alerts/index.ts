export { wordAlert } from './alert-words';
export { createAlerts } from './alerts';
export { isPressing } from './banners';
export { roundKey } from './rounds';
