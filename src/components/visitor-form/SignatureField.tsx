import type { Answer } from '@anteroom/contract';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons';
import { FieldFrame, type FieldWords } from '../inputs';
import { Signature } from './Signature';
import { SigningPage } from './SigningPage';

interface SignatureFieldProps extends FieldWords {
  text: string;
  value: Answer;
  onChange: (signature: Answer) => void;
}

export function SignatureField({
  text,
  value,
  onChange,
  ...words
}: SignatureFieldProps) {
  const { t } = useTranslation();
  const [signing, setSigning] = useState(false);
  const action = t(
    value ? 'desk.signature.signAgain' : 'desk.signature.readAndSign',
  );
  return (
    <FieldFrame {...words}>
      {!!value && <Signature answer={value} />}
      <Button
        compact
        variant="outline"
        icon={PenLine}
        label={action}
        accessibilityLabel={`${action}: ${words.label}`}
        onPress={() => setSigning(true)}
      />
      {signing && (
        <SigningPage
          // New wording starts a new page: a signature belongs to what was read.
          key={text}
          title={words.label}
          text={text}
          onCancel={() => setSigning(false)}
          onSign={signature => {
            setSigning(false);
            onChange(signature);
          }}
        />
      )}
    </FieldFrame>
  );
}
