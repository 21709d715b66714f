import type { Input, Visit } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/api';
import { useToast } from '../../hooks/toast';
import { errorText, failedWith } from '../../services/api';
import { useVisitWords } from '../visits';

type Decision = Input<'decideVisit'>['body'];

export function useDecision(visit: Visit) {
  const { t } = useTranslation();
  const toast = useToast();
  const name = useVisitWords().name(visit);
  const action = useAction('decideVisit');

  /** Resolves once the visit is decided, by this call or by someone who was quicker. */
  async function decide(body: Decision) {
    try {
      await action.mutateAsync({ params: { id: visit.id }, body });
      toast(t(`host.decision.done.${body.decision}`, { name }));
    } catch (error) {
      // A visit that went to another host is no longer this one's to see.
      if (!failedWith(error, 'already_handled', 'not_found')) throw error;
      toast(t('common.errors.already_handled'), { tone: 'warning' });
    }
  }

  return {
    name,
    // Still so until the list is read again, or a double tap would be told "Already handled".
    isAccepting:
      (action.isPending || action.isSuccess) &&
      action.variables.params.id === visit.id &&
      action.variables.body.decision === 'accept',
    accept: () =>
      decide({ decision: 'accept' }).catch(error =>
        toast(errorText(error), { tone: 'danger' }),
      ),
    reject: (reason: Decision['reason']) =>
      decide({ decision: 'reject', reason }),
  };
}
