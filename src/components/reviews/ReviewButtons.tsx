import { OPEN_STATUSES, type Visit } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/api';
import { useFailureToast, useToast } from '../../hooks/toast';
import { Button, ButtonRow } from '../buttons';
import { Notice } from '../feedback';
import { ConfirmDialog } from '../sheets';
import { useVisitWords } from '../visits';

const DECISIONS = ['refuse', 'clear'] as const;

interface ReviewButtonsProps {
  visit: Visit;
}

export function ReviewButtons({ visit }: ReviewButtonsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const name = useVisitWords().name(visit);
  const [asked, setAsked] = useState<(typeof DECISIONS)[number]>();
  const review = useAction('decideReview', {
    onSuccess: (_visit, { body }) =>
      toast(t(`security.${body.decision}.done`, { name })),
    onError: useFailureToast(),
  });
  const status = OPEN_STATUSES.find(each => each === visit.status);

  return (
    <>
      <ButtonRow>
        {DECISIONS.map(decision => (
          <Button
            key={decision}
            compact
            variant={decision === 'clear' ? 'primary' : 'outline'}
            label={t(`security.${decision}.action`)}
            busy={
              review.isPending && review.variables.body.decision === decision
            }
            onPress={() => setAsked(decision)}
          />
        ))}
      </ButtonRow>
      {asked && status && (
        <ConfirmDialog
          visible
          danger={asked === 'refuse'}
          title={t(`security.${asked}.question`, { name })}
          message={t(`security.${asked}.${status}`)}
          confirmLabel={t(`security.${asked}.action`)}
          onCancel={() => setAsked(undefined)}
          onConfirm={() => {
            setAsked(undefined);
            review.mutate({
              params: { id: visit.id },
              body: { decision: asked },
            });
          }}
        >
          <Notice
            message={visit.invite?.repeats && t('security.review.series')}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
