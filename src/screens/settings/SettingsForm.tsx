import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons';
import { Notice } from '../../components/feedback';
import { InnerHeader } from '../../components/headers';
import { Screen } from '../../components/layout';
import { UnsavedGuard } from '../../components/sheets';
import type { SchemaForm } from '../../hooks/forms';

interface SettingsFormProps {
  title: string;
  form: Pick<
    SchemaForm<object>,
    'dirty' | 'failure' | 'isSubmitting' | 'submit'
  >;
  saved: boolean;
  children: ReactNode;
}

/** A page of fields that goes back to Settings once saved. */
export function SettingsForm({
  title,
  form,
  saved,
  children,
}: SettingsFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  const save = (
    <>
      <Notice tone="danger" message={form.failure} />
      <Button
        label={t('common.save')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen header={<InnerHeader title={title} />} footer={save}>
      {children}
      <UnsavedGuard when={form.dirty && !saved} />
    </Screen>
  );
}
