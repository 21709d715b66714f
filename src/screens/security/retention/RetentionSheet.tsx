import type { Location } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons';
import { ChipGroup } from '../../../components/choices';
import { Notice } from '../../../components/feedback';
import { SwitchRow, TextField } from '../../../components/inputs';
import { Sheet } from '../../../components/sheets';
import { useToast } from '../../../hooks/toast';
import { PurgePreview } from './PurgePreview';
import { useRetentionForm } from './useRetentionForm';

const USUAL_DAYS = [30, 90, 365];
const FIRST_OFFER = '365';

interface RetentionSheetProps {
  location: Location;
  onClose: () => void;
}

export function RetentionSheet({ location, onClose }: RetentionSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { form, preview, isUncounted, submit } = useRetentionForm(
    location,
    () => {
      onClose();
      toast(t('security.retention.saved'));
    },
  );
  const { days } = form.values;
  const removesNow = Boolean(preview?.data?.count);

  return (
    <Sheet
      visible
      title={location.name}
      onClose={onClose}
      footer={
        <>
          {preview && <PurgePreview query={preview} />}
          <Notice tone="danger" message={form.failure} />
          <Button
            variant={removesNow ? 'danger' : 'primary'}
            label={t(removesNow ? 'security.retention.confirm' : 'common.save')}
            busy={form.isSubmitting}
            disabled={isUncounted}
            onPress={submit}
          />
        </>
      }
    >
      <SwitchRow
        label={t('security.retention.switch')}
        value={days !== null}
        onChange={isOn => form.setValue('days', isOn ? FIRST_OFFER : null)}
      />
      {days !== null && (
        <>
          <TextField
            {...form.field('days', t('security.retention.days'))}
            kind="number"
            onSubmitEditing={submit}
          />
          <ChipGroup
            label={t('security.retention.title')}
            choices={USUAL_DAYS.map(count => ({
              value: String(count),
              label: t('common.time.days', { count }),
            }))}
            value={days}
            onChange={value => form.setValue('days', value)}
          />
        </>
      )}
    </Sheet>
  );
}
