export { rejectionDismissed, rejectionHeard } from './desk-slice';
export { preferred } from './preferences-slice';
export { openStore, useStored, type ReduxStore } from './store';
