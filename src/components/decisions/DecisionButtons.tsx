import { mayHaveLeft, type Visit } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks/dates';
import { Button, ButtonRow } from '../buttons';
import { ConfirmDialog } from '../sheets';
import { RejectSheet } from './RejectSheet';
import { useDecision } from './useDecision';

interface DecisionButtonsProps {
  visit: Visit;
}

export function DecisionButtons({ visit }: DecisionButtonsProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const { name, isAccepting, accept, reject } = useDecision(visit);
  // With the visit's id, so that a question is never answered for whoever takes this row next.
  const [asked, setAsked] = useState<{
    question: 'reason' | 'stillThere';
    visitId: string;
  }>();
  const question = asked?.visitId === visit.id && asked.question;
  const close = () => setAsked(undefined);

  return (
    <>
      <ButtonRow>
        <Button
          compact
          variant="outline"
          label={t('host.actions.reject')}
          accessibilityLabel={t('host.decision.rejectVisitor', { name })}
          onPress={() => setAsked({ question: 'reason', visitId: visit.id })}
        />
        <Button
          compact
          label={t('host.actions.accept')}
          accessibilityLabel={t('host.decision.acceptVisitor', { name })}
          busy={isAccepting}
          onPress={() =>
            mayHaveLeft(visit, new Date())
              ? setAsked({ question: 'stillThere', visitId: visit.id })
              : accept()
          }
        />
      </ButtonRow>
      {question === 'reason' && (
        <RejectSheet
          name={name}
          onReject={reason => reject(reason).then(close)}
          onClose={close}
        />
      )}
      <ConfirmDialog
        visible={question === 'stillThere'}
        title={t('host.decision.stillThere.title', { name })}
        message={t('host.decision.stillThere.message', {
          waited: dates.elapsed(visit.created_at, new Date()),
        })}
        confirmLabel={t('host.actions.accept_anyway')}
        onCancel={close}
        onConfirm={() => {
          close();
          void accept();
        }}
      />
    </>
  );
}
