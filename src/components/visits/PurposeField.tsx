import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { PhraseField } from '../inputs';

const purposes = ['meeting', 'interview', 'delivery'] as const;

export function PurposeField(
  props: Omit<ComponentProps<typeof PhraseField>, 'phrases'>,
) {
  const { t } = useTranslation();
  return (
    <PhraseField
      {...props}
      phrases={purposes.map(purpose => t(`common.purposes.${purpose}`))}
    />
  );
}
