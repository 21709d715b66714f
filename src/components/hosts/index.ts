export { HostField, type ChosenHost } from './HostField';
