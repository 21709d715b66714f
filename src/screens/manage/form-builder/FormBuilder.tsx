import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons';
import { SegmentedTabs } from '../../../components/choices';
import { Notice } from '../../../components/feedback';
import { InnerHeader } from '../../../components/headers';
import { Screen } from '../../../components/layout';
import { QueryState } from '../../../components/queries';
import { UnsavedGuard } from '../../../components/sheets';
import { useIsWide } from '../../../hooks/layout';
import { space } from '../../../themes';
import { FieldList } from './FieldList';
import { FormPreview } from './FormPreview';
import { FormToolbar } from './FormToolbar';
import { useFormDraft } from './useFormDraft';

const TABS = ['fields', 'preview'] as const;

interface FormBuilderProps {
  locationId: string;
  onSwitch: (locationId: string) => void;
}

export function FormBuilder({ locationId, onSwitch }: FormBuilderProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const draft = useFormDraft(locationId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('fields');

  const saveButton = (
    <Button
      compact={isWide}
      label={t('manage.form.save')}
      disabled={!draft.isDirty}
      busy={draft.isSaving}
      onPress={draft.save}
    />
  );

  return (
    <Screen
      scroll={false}
      width="full"
      header={
        <InnerHeader
          title={t('manage.form.title')}
          right={isWide && saveButton}
        />
      }
      footer={!isWide && saveButton}
    >
      <FormToolbar
        locationId={locationId}
        isDirty={draft.isDirty}
        onSwitch={onSwitch}
        onCopyFrom={draft.copyFrom}
      />
      <Notice tone="danger" message={draft.failure} />
      <Notice
        tone="warning"
        message={
          draft.isOvertaken && !draft.isSaving && t('manage.form.overtaken')
        }
        action={{ label: t('manage.form.takeTheirs'), onPress: draft.discard }}
      />
      {!isWide && (
        <SegmentedTabs
          tabs={TABS.map(value => ({
            value,
            label: t(`manage.form.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
      <QueryState query={draft.query}>
        {() => (
          <View style={[styles.columns, draft.isSaving && styles.frozen]}>
            {(isWide || tab === 'fields') && (
              <FieldList
                locationId={locationId}
                fields={draft.fields}
                onChange={draft.setFields}
              />
            )}
            {(isWide || tab === 'preview') && (
              <FormPreview fields={draft.fields} />
            )}
          </View>
        )}
      </QueryState>
      <UnsavedGuard when={draft.isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.xxl },
  // An edit made during a save would be replaced by its reply.
  frozen: { pointerEvents: 'none' },
});
