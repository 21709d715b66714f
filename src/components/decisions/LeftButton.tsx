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
}

/** Lets a host say that a visitor who was never checked out has left. */
export function LeftButton({ visit }: LeftButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const name = useVisitWords().name(visit);
  const [askedId, setAskedId] = useState<string>();
  const confirm = useAction('confirmLeft');

  async function sayLeft(left_at?: string) {
    await confirm.mutateAsync({ params: { id: visit.id }, body: { left_at } });
    setAskedId(undefined);
    toast(t('host.left.done', { name }));
  }

  return (
    <>
      <Button
        compact
        variant="accent"
        label={t('host.actions.left')}
        accessibilityLabel={`${t('host.actions.left')}: ${name}`}
        onPress={() => setAskedId(visit.id)}
      />
      {askedId === visit.id && (
        <LeftAtSheet
          visit={visit}
          onSubmit={sayLeft}
          onClose={() => setAskedId(undefined)}
        />
      )}
    </>
  );
}
