export { useAction } from './useAction';
export { useEndpoint } from './useEndpoint';
export { usePagedEndpoint } from './usePagedEndpoint';
export { useSendOnce, type Attempt } from './useSendOnce';
export { useVisitList } from './useVisitList';
