import { isOverdue, type Visit } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/api';
import { useFailureToast, useToast } from '../../hooks/toast';
import { useVisitWords } from '../visits';
import { LeftAtSheet } from './LeftAtSheet';

/** Checks a visitor out and offers to undo it. Draw `sheet`: it asks when an overdue visitor left. */
export function useCheckout(onDone?: () => void) {
  const { t } = useTranslation();
  const toast = useToast();
  const onError = useFailureToast();
  const words = useVisitWords();
  const [overdue, setOverdue] = useState<Visit>();

  const undoing = useAction('undoCheckout', {
    onSuccess: visit =>
      toast(t('desk.checkout.undone', { name: words.name(visit) })),
    onError,
  });
  const undo = ({ id }: Visit) => undoing.mutate({ params: { id } });

  const leaving = useAction('checkOut', {
    onSuccess(visit) {
      setOverdue(undefined);
      toast(t('desk.checkout.done', { name: words.name(visit) }), {
        onUndo: () => undo(visit),
      });
      onDone?.();
    },
  });
  const send = ({ id }: Visit, left_at?: string) =>
    leaving.mutateAsync({ params: { id }, body: { left_at } });

  return {
    checkOut(visit: Visit) {
      if (isOverdue(visit, new Date())) {
        setOverdue(visit);
      } else {
        send(visit).catch(onError);
      }
    },
    undo,
    isPending: leaving.isPending || undoing.isPending,
    sheet: overdue && (
      <LeftAtSheet
        visit={overdue}
        onSubmit={leftAt => send(overdue, leftAt)}
        onClose={() => setOverdue(undefined)}
      />
    ),
  };
}
