export { cachingFor, endpointKey, type CachingOptions } from './endpoint-query';
export { createQueries, type Queries } from './queries';
