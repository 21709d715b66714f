export { wordAlert } from './alert-words';
export { createAlerts } from './alerts';
