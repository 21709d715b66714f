import { headcount, type RollCall } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/sheets';
import { SwipeToConfirm } from '../../components/swipe';
import { useRollCallActions } from '../../hooks/roll-call';

interface EndRollCallProps {
  rollCall: RollCall;
}

export function EndRollCall({ rollCall }: EndRollCallProps) {
  const { t } = useTranslation();
  const { end } = useRollCallActions();
  const [asking, setAsking] = useState(false);
  const { safe, total } = headcount(rollCall.people);

  return (
    <>
      <SwipeToConfirm
        hint={t('rollCall.end.hint')}
        label={t('rollCall.end.action')}
        onConfirm={() => (safe < total ? setAsking(true) : end(rollCall))}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('rollCall.end.missing', { count: total - safe })}
        message={t('rollCall.end.warning')}
        confirmLabel={t('rollCall.end.anyway')}
        onConfirm={() => end(rollCall)}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
