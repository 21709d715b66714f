import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../../components/buttons';
import { EmptyState } from '../../../components/feedback';
import { Screen } from '../../../components/layout';
import { UnsavedGuard } from '../../../components/sheets';
import { Text } from '../../../components/text';
import { SubmitFooter, VisitorForm } from '../../../components/visitor-form';
import { PurposeField, VisitCard } from '../../../components/visits';
import { useToast } from '../../../hooks/toast';
import { useDetailsForm, type DetailsOptions } from './useDetailsForm';

interface DetailsFormProps extends DetailsOptions {
  header: ReactNode;
}

export function DetailsForm({ header, ...options }: DetailsFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { visit, onlyMissing } = options;
  const masked = visit.visitor?.id_number;
  const form = useDetailsForm(options, () => {
    toast(t('desk.details.saved'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const hasFields = form.fields.length > 0;

  return (
    <Screen
      header={header}
      footer={
        hasFields && (
          <>
            <SubmitFooter
              form={form}
              label={t('common.save')}
              disabled={!onlyMissing && !form.dirty}
            />
            {onlyMissing && (
              <LinkButton
                label={t('desk.details.later')}
                onPress={navigation.goBack}
              />
            )}
          </>
        )
      }
    >
      <VisitCard visit={visit} />
      {onlyMissing && hasFields && (
        <Text color="muted">{t('desk.details.help')}</Text>
      )}
      {!hasFields && (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('desk.details.complete')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      )}
      <VisitorForm
        form={form}
        hintFor={field =>
          field.ocr_key === 'id_number' && masked
            ? t('desk.details.keepsId', { masked })
            : undefined
        }
        renderAfterDetails={() =>
          !onlyMissing && (
            <PurposeField {...form.field('purpose', t('desk.form.purpose'))} />
          )
        }
      />
      <UnsavedGuard
        when={form.dirty && !form.isSubmitting}
        unless={form.isSubmittingNow}
      />
    </Screen>
  );
}
