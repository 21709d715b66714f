import type { Answer, VisitDetail } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../buttons';
import { Section } from '../layout';
import { Sheet } from '../sheets';
import { Text } from '../text';
import { Signature } from '../visitor-form';

interface SignedTextProps {
  field: VisitDetail['fields'][number];
  answer: Answer;
}

export function SignedText({
  field: { label, text },
  answer,
}: SignedTextProps) {
  const { t } = useTranslation();
  const [reading, setReading] = useState(false);
  return (
    <Section
      title={label}
      right={
        !!text && (
          <LinkButton
            label={t('ledger.visit.signedText')}
            onPress={() => setReading(true)}
          />
        )
      }
    >
      <Signature answer={answer} />
      <Sheet visible={reading} title={label} onClose={() => setReading(false)}>
        <Text selectable>{text}</Text>
      </Sheet>
    </Section>
  );
}
