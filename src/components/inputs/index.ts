export { Checkbox } from './Checkbox';
export { ChoiceSheet } from './ChoiceSheet';
export { FieldFrame, type FieldWords } from './FieldFrame';
export { PickerField } from './PickerField';
export { SearchBox } from './SearchBox';
export { SelectField } from './SelectField';
export { SwitchRow } from './SwitchRow';
export { TextField, type TextFieldProps } from './TextField';
export { useFilledBox } from './useFilledBox';
