import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface UnsavedGuardProps {
  when: boolean;
}

/** Asks before its screen is left while `when` holds. */
export function UnsavedGuard({ when }: UnsavedGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  if (!leaving) {
    return null;
  }
  return (
    <ConfirmDialog
      visible
      danger
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      cancelLabel={t('common.unsaved.keep')}
      onCancel={() => setLeaving(undefined)}
      onConfirm={() => {
        setLeaving(undefined);
        navigation.dispatch(leaving);
      }}
    />
  );
}
