import {
  endpoints,
  WHEREABOUTS,
  type ListedPerson,
  type Whereabouts,
} from '@anteroom/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button } from '../../components/buttons';
import { StatusCard } from '../../components/cards';
import { ChipGroup } from '../../components/choices';
import { Notice } from '../../components/feedback';
import { TextField } from '../../components/inputs';
import { useAction } from '../../hooks/api';
import { useSchemaForm } from '../../hooks/forms';
import { useToast } from '../../hooks/toast';
import { errorText } from '../../services/api';
import { useRollCallWords } from './useRollCallWords';

const noteSchema = v.pick(endpoints.sayWhereGuestIs.body, ['note']);

const asksForNote = (whereabouts: Whereabouts | null) =>
  whereabouts === 'inside' || whereabouts === 'unknown';

interface GuestCardProps {
  guest: ListedPerson;
}

export function GuestCard({ guest }: GuestCardProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const name = useRollCallWords().name(guest);
  const answer = useAction('sayWhereGuestIs', {
    // A toast would cover the field that such an answer opens.
    onSuccess: (_reply, { body }) =>
      (body.note || !asksForNote(body.whereabouts)) &&
      toast(t('rollCall.guests.sent')),
  });
  const say = (whereabouts: Whereabouts, note = guest.note) =>
    answer.mutate({ params: { id: guest.id }, body: { whereabouts, note } });
  const form = useSchemaForm({
    schema: noteSchema,
    initialValues: { note: guest.note ?? '' },
    onSubmit: ({ note }) => say(guest.whereabouts ?? 'unknown', note),
  });
  const who = { title: name, subtitle: guest.company ?? undefined };

  if (guest.safe_at) {
    return (
      <StatusCard
        {...who}
        tone="success"
        tags={[{ label: t('rollCall.list.safe'), tone: 'success' }]}
      />
    );
  }
  return (
    <StatusCard
      {...who}
      tone="danger"
      tags={[{ label: t('rollCall.person.missing'), tone: 'danger' }]}
    >
      <ChipGroup
        label={t('rollCall.guests.where', { name })}
        choices={WHEREABOUTS.map(value => ({
          value,
          label: t(`rollCall.guests.answers.${value}`),
        }))}
        value={guest.whereabouts ?? undefined}
        onChange={say}
      />
      {asksForNote(guest.whereabouts) && (
        <>
          <TextField
            {...form.field('note', t('rollCall.guests.note'))}
            icon={MapPin}
          />
          <Button
            compact
            label={t('rollCall.guests.send')}
            busy={answer.isPending}
            onPress={form.submit}
          />
        </>
      )}
      <Notice tone="danger" message={answer.error && errorText(answer.error)} />
    </StatusCard>
  );
}
