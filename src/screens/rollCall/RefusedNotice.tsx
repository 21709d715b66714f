import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/buttons';
import { Notice } from '../../components/feedback';
import { ConfirmDialog } from '../../components/sheets';
import { useRollCallActions } from '../../hooks/roll-call';
import { useServices } from '../../hooks/services';

interface RefusedNoticeProps {
  reason: string;
}

/** A role may be given back, so only their owner gives refused marks up. */
export function RefusedNotice({ reason }: RefusedNoticeProps) {
  const { t } = useTranslation();
  const { send } = useServices().rollCalls;
  const { discardRefused } = useRollCallActions();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Notice
        tone="danger"
        message={t('rollCall.refused.notice', { reason })}
      />
      <ButtonRow>
        <Button
          compact
          variant="outline"
          label={t('rollCall.refused.discard')}
          onPress={() => setAsking(true)}
        />
        <Button
          compact
          variant="accent"
          label={t('common.retry')}
          onPress={send}
        />
      </ButtonRow>
      <ConfirmDialog
        danger
        visible={asking}
        title={t('rollCall.refused.question')}
        message={t('rollCall.refused.consequence')}
        confirmLabel={t('rollCall.refused.discard')}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          discardRefused();
        }}
      />
    </>
  );
}
