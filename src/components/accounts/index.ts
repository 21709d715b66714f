export { CodeBoxes } from './CodeBoxes';
export { LanguageSheet } from './LanguageSheet';
export { NewPasswordField } from './NewPasswordField';
export { TimezoneField } from './TimezoneField';
