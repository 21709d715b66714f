import type { Visit } from '@anteroom/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/api';
import { useToast } from '../../hooks/toast';
import { Button } from '../buttons';
import { LeftAtSheet } from '../checkout';
import { useVisitWords } from '../visits';

interface LeftButtonProps {
  visit: Visit;
  /** How many of the visit's group the answer is for. The visit is then the last of them to arrive. */
  guests?: number;
}

/** Lets a host say that a visitor who was never checked out has left. */
export function LeftButton({ visit, guests = 1 }: LeftButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const name = useVisitWords().name(visit);
  const [askedId, setAskedId] = useState<string>();
  const confirm = useAction('confirmLeft');
  const whole_group = guests > 1;
  const label = t(whole_group ? 'host.actions.all_left' : 'host.actions.left');

  async function sayLeft(left_at?: string) {
    await confirm.mutateAsync({
      params: { id: visit.id },
      body: { left_at, whole_group },
    });
    setAskedId(undefined);
    toast(
      whole_group
        ? t('host.left.allDone', { guests })
        : t('host.left.done', { name }),
    );
  }

  return (
    <>
      <Button
        compact
        variant="accent"
        label={label}
        accessibilityLabel={whole_group ? label : `${label}: ${name}`}
        onPress={() => setAskedId(visit.id)}
      />
      {askedId === visit.id && (
        <LeftAtSheet
          visit={visit}
          title={whole_group ? t('host.left.whenAll', { guests }) : undefined}
          onSubmit={sayLeft}
          onClose={() => setAskedId(undefined)}
        />
      )}
    </>
  );
}
