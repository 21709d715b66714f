export {
  blankEntry,
  entryFor,
  valueOf,
  askedFields,
  type EntryValues,
} from './entry-values';
export { Signature } from './Signature';
export { SubmitFooter } from './SubmitFooter';
export { useEntryForm } from './useEntryForm';
export { VisitorForm } from './VisitorForm';
