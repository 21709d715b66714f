export { FilterChip } from './FilterChip';
export { useFilterPickers } from './useFilterPickers';
export { useLocationChoices } from './useLocationChoices';
