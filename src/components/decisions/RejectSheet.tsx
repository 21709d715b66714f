import { endpoints } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSchemaForm } from '../../hooks/forms';
import { Button } from '../buttons';
import { ChoiceRow } from '../choices';
import { Notice } from '../feedback';
import { TextField } from '../inputs';
import { Sheet } from '../sheets';

const REASONS = ['notExpected', 'notIn', 'other'] as const;

interface RejectSheetProps {
  name: string;
  onReject: (reason?: string | null) => Promise<void>;
  onClose: () => void;
}

export function RejectSheet({ name, onReject, onClose }: RejectSheetProps) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<(typeof REASONS)[number]>();
  const form = useSchemaForm({
    schema: endpoints.decideVisit.body,
    initialValues: { decision: 'reject', reason: '' },
    onSubmit: ({ reason }) =>
      onReject(
        chosen === 'other'
          ? reason
          : chosen && t(`host.reject.reasons.${chosen}`),
      ),
  });

  return (
    <Sheet
      visible
      title={t('host.reject.title', { name })}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('host.actions.reject')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <View role="radiogroup" aria-label={t('host.reject.why')}>
        {REASONS.map(reason => (
          <ChoiceRow
            key={reason}
            label={t(`host.reject.reasons.${reason}`)}
            selected={reason === chosen}
            onPress={() => setChosen(reason)}
          />
        ))}
      </View>
      {(chosen === 'other' || !!form.problems.reason) && (
        <TextField
          {...form.field('reason', t('host.reject.reason'))}
          help={t('host.reject.help')}
          autoFocus
        />
      )}
      <Notice tone="danger" message={form.failure} />
    </Sheet>
  );
}
