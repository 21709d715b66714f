export { FormScreen } from './FormScreen';
export { NoDesk } from './NoDesk';
export { WhenLoaded } from './WhenLoaded';
