export { Chip } from './Chip';
export { ChipGroup } from './ChipGroup';
export { ChoiceRow } from './ChoiceRow';
export { SegmentedTabs } from './SegmentedTabs';
export type { Choice } from './choice';
