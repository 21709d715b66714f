import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState, Notice } from '../../../components/feedback';
import { QueryState } from '../../../components/queries';
import { askedFields } from '../../../components/visitor-form';
import { useEndpoint } from '../../../hooks/api';
import { useDraft, useLocationForm } from '../../../hooks/desk';
import { blankWalkIn, fillFrom, type WalkInValues } from './walk-in-values';
import { WalkInForm } from './WalkInForm';
import { WalkInFrame } from './WalkInFrame';

interface WalkInLoaderProps {
  locationId: string;
  fromVisitId?: string;
}

/** Gathers what the form starts from: its fields, and a draft or an earlier visit. */
export function WalkInLoader({
  locationId,
  fromVisitId = '',
}: WalkInLoaderProps) {
  const { t } = useTranslation();
  const fields = useLocationForm(locationId);
  const draft = useDraft<WalkInValues>(
    fromVisitId ? 'walk-in:again' : 'walk-in',
    fromVisitId,
  );
  const earlier = useEndpoint(
    'getVisit',
    { params: { id: fromVisitId } },
    { enabled: !!fromVisitId, live: false },
  );
  const [startedOver, setStartedOver] = useState(false);

  if (
    !fields.data ||
    !draft.isRead ||
    (earlier.isLoading && !earlier.isFetched)
  ) {
    return (
      <WalkInFrame>
        <QueryState query={fields}>{() => <LoadingState />}</QueryState>
      </WalkInFrame>
    );
  }

  const saved = startedOver ? undefined : draft.saved;
  return (
    <WalkInForm
      key={String(startedOver)}
      locationId={locationId}
      fields={askedFields(fields.data.items)}
      draft={saved}
      untouched={
        earlier.data ? fillFrom(earlier.data, blankWalkIn) : blankWalkIn
      }
      keepDraft={draft.keep}
    >
      <Notice
        message={saved && t('desk.walkIn.resumed')}
        action={{
          label: t('desk.walkIn.startOver'),
          onPress: () => setStartedOver(true),
        }}
      />
    </WalkInForm>
  );
}
