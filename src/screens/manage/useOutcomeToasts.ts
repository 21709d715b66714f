import { useToast } from '../../hooks/toast';
import { errorText } from '../../services/api';

/** The callbacks of a one-tap action, which has no form to show how it went. */
export function useOutcomeToasts() {
  const toast = useToast();
  return (success: string) => ({
    onSuccess: () => toast(success),
    onError: (error: unknown) => toast(errorText(error), { tone: 'danger' }),
  });
}
