export {
  blankEntry,
  entryFor,
  valueOf,
  withName,
  type EntryValues,
} from './entry-values';
export { Signature } from './Signature';
export { SubmitFooter } from './SubmitFooter';
export { useEntryForm } from './useEntryForm';
export { VisitorForm } from './VisitorForm';
