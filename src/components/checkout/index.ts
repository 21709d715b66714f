export { LeftAtSheet } from './LeftAtSheet';
export { useCheckout } from './useCheckout';
