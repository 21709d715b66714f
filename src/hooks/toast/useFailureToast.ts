import { errorText } from '../../services/api';
import { useToast } from './useToast';

/** For an action's `onError`. */
export function useFailureToast() {
  const toast = useToast();
  return (error: unknown) => toast(errorText(error), { tone: 'danger' });
}
