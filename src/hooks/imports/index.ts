export { usePickedFile } from './usePickedFile';
