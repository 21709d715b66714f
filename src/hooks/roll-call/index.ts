export { useRollCall } from './useRollCall';
export { useRollCallActions } from './useRollCallActions';
export { useRollCalls, useRunsRollCalls } from './useRollCalls';
