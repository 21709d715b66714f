import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../../components/buttons';
import { Notice } from '../../../components/feedback';

interface RejectionReasonProps {
  reason: string;
}

/** Only on request: the visitor may be looking at this screen. */
export function RejectionReason({ reason }: RejectionReasonProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <>
      <LinkButton
        label={t(shown ? 'desk.waiting.hideReason' : 'desk.waiting.showReason')}
        onPress={() => setShown(!shown)}
      />
      <Notice tone="neutral" message={shown && reason} />
    </>
  );
}
