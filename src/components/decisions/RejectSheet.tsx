import { endpoints } from '@anteroom/contract';
import Circle from 'lucide-react-native/icons/circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSchemaForm } from '../../hooks/forms';
import { ChoiceRow } from '../choices';
import { TextField } from '../inputs';
import { FormSheet } from '../sheets';
import { Icon } from '../text';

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
    <FormSheet
      danger
      title={t('host.reject.title', { name })}
      submitLabel={t('host.actions.reject')}
      unsaved={form.dirty}
      form={form}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('host.reject.why')}>
        {REASONS.map(reason => (
          <ChoiceRow
            key={reason}
            label={t(`host.reject.reasons.${reason}`)}
            selected={reason === chosen}
            right={reason !== chosen && <Icon icon={Circle} color="outline" />}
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
    </FormSheet>
  );
}
