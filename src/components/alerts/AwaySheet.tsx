import { endpoints, type Away, type Input } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/api';
import { useSchemaForm } from '../../hooks/forms';
import { useUser } from '../../hooks/session';
import { errorText } from '../../services/api';
import { DateTimeField } from '../date-inputs';
import { HostField } from '../hosts';
import { FormSheet } from '../sheets';
import { Text } from '../text';

const BACK: Input<'setAway'> = { body: { away_until: null } };

interface AwaySheetProps {
  /** Absent unless the user is away now. */
  away?: Away;
  today: string;
  onClose: () => void;
}

export function AwaySheet({ away, today, onClose }: AwaySheetProps) {
  const { t } = useTranslation();
  const user = useUser();
  const [cover, setCover] = useState(away?.cover ?? null);
  const leave = useAction('setAway', { onSuccess: onClose });
  const comeBack = useAction('setAway', { onSuccess: onClose });
  const form = useSchemaForm({
    schema: endpoints.setAway.body,
    initialValues: { away_until: away?.away_until ?? today },
    onSubmit: body =>
      leave.mutateAsync({ body: { ...body, cover_id: cover?.id } }),
  });

  return (
    <FormSheet
      title={t('host.away.title')}
      submitLabel={t('common.save')}
      form={
        comeBack.error ? { ...form, failure: errorText(comeBack.error) } : form
      }
      secondary={
        away && {
          label: t('host.away.back'),
          busy: comeBack.isPending,
          onPress: () => comeBack.mutate(BACK),
        }
      }
      onClose={onClose}
    >
      <Text color="muted">{t('host.away.help')}</Text>
      <DateTimeField
        mode="date"
        label={t('host.away.lastDay')}
        value={form.values.away_until}
        minimum={today}
        error={form.errorAt('away_until')}
        onChange={date => form.setValue('away_until', date)}
      />
      <HostField
        label={t('host.away.cover')}
        locationId={user.location_ids[0]}
        except={[user.id]}
        value={cover}
        onChange={setCover}
      />
    </FormSheet>
  );
}
