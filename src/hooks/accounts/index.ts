export { useCodeForm, type CodeFormName } from './useCodeForm';
export { useCodeRequest, type CodeRequestName } from './useCodeRequest';
export { useServerForm } from './useServerForm';
export { useSignInAction } from './useSignInAction';
