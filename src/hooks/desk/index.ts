export { caughtCode, useCodeHandOver } from './caught-code';
export { useDeskVisits, useWatchedVisit } from './useDeskVisits';
export { useDraft } from './useDraft';
export { useLocationForm } from './useLocationForm';
export { useNameOffers } from './useNameOffers';
