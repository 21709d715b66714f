import type { FormField } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons';
import { listStyles } from '../../../components/layout';
import { Text } from '../../../components/text';
import {
  VisitorForm,
  blankEntry,
  useEntryForm,
  askedFields,
} from '../../../components/visitor-form';
import { useToast } from '../../../hooks/toast';
import { space } from '../../../themes';

interface FormPreviewProps {
  fields: FormField[];
}

/** The desk's own form, which can be tried and sends nothing. */
export function FormPreview({ fields }: FormPreviewProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useEntryForm({
    fields: askedFields(fields),
    initialValues: blankEntry,
    onSubmit: () => toast(t('manage.form.previewPassed')),
  });
  return (
    <ScrollView
      role="region"
      aria-label={t('manage.form.preview')}
      keyboardShouldPersistTaps="handled"
      style={styles.preview}
      contentContainerStyle={[styles.content, listStyles.content]}
    >
      <Text variant="caption" color="muted">
        {t('manage.form.previewHelp')}
      </Text>
      <VisitorForm form={form} />
      <Button
        variant="outline"
        label={t('manage.form.try')}
        onPress={form.submit}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  content: { gap: space.md },
});
