import type { Location } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/choices';
import { SwitchRow, TextField } from '../../../components/inputs';
import { FormSheet } from '../../../components/sheets';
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
    <FormSheet
      title={location.name}
      submitLabel={t(removesNow ? 'security.retention.confirm' : 'common.save')}
      consequence={preview && <PurgePreview query={preview} />}
      danger={removesNow}
      disabled={isUncounted}
      form={{ ...form, submit }}
      onClose={onClose}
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
    </FormSheet>
  );
}
