export { ServicesContext, useDevice, useServices } from './useServices';
export { useWatched } from './useWatched';
