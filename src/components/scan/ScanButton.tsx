import type { FormField } from '@anteroom/contract';
import IdCard from 'lucide-react-native/icons/id-card';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  type ReadingFailure,
  useCardCapture,
  usePhotoReading,
} from '../../hooks/scan';
import { detailsToFill, type ScannedDetails } from '../../services/scan';
import { Button } from '../buttons';
import { Notice } from '../feedback';
import { CaptureSheet } from './CaptureSheet';
import { ExpiryNotice } from './ExpiryNotice';
import { ReadingProgress } from './ReadingProgress';

interface Outcome {
  name: ReadingFailure | 'noPhoto' | 'filled' | 'nothingNew';
  expiresOn?: string;
}

const tones = {
  filled: 'success',
  nothingNew: 'info',
  unreadable: 'danger',
  noEngine: 'danger',
  noPhoto: 'danger',
} as const;

interface ScanButtonProps {
  fields: FormField[];
  /** What stands in the form now. */
  visitor: ScannedDetails;
  /** Gets only details whose fields are in the form and empty. */
  onFill: (details: ScannedDetails) => void;
}

export function ScanButton({ fields, visitor, onFill }: ScanButtonProps) {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<Outcome>();

  const reading = usePhotoReading(result => {
    if (typeof result === 'string') return setOutcome({ name: result });
    const details = detailsToFill(result.details, fields, visitor);
    const isFilled = Object.keys(details).length > 0;
    const isRead = Object.keys(result.details).length > 0;
    if (isFilled) onFill(details);
    setOutcome({
      name: isFilled ? 'filled' : isRead ? 'nothingNew' : 'unreadable',
      expiresOn: result.expiresOn,
    });
  });
  const capture = useCardCapture(reading.read, () =>
    setOutcome({ name: 'noPhoto' }),
  );

  function start() {
    Keyboard.dismiss();
    setOutcome(undefined);
    void capture.start();
  }

  return (
    <>
      <Button
        variant="accent"
        icon={IdCard}
        label={t('scan.button')}
        busy={reading.progress !== undefined}
        onPress={start}
      />
      {reading.progress !== undefined && (
        <ReadingProgress share={reading.progress} onCancel={reading.cancel} />
      )}
      {outcome && (
        <Notice
          tone={tones[outcome.name]}
          message={t(`scan.outcome.${outcome.name}`)}
        />
      )}
      {outcome?.expiresOn !== undefined && (
        <ExpiryNotice expiresOn={outcome.expiresOn} />
      )}
      {capture.isSheetOpen && <CaptureSheet capture={capture} />}
    </>
  );
}
