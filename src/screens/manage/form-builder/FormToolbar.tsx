import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterChip } from '../../../components/filters';
import { DiscardDialog } from '../../../components/sheets';
import { useLocations } from '../../../hooks/session';
import { space } from '../../../themes';

interface FormToolbarProps {
  locationId: string;
  isDirty: boolean;
  onSwitch: (locationId: string) => void;
  onCopyFrom: (locationId: string) => void;
}

/** Which location's form is shown, and copying another's. With one location there is nothing to choose. */
export function FormToolbar({
  locationId,
  isDirty,
  onSwitch,
  onCopyFrom,
}: FormToolbarProps) {
  const { t } = useTranslation();
  const [wantedId, setWantedId] = useState<string>();
  const choices = useLocations().all.map(({ id, name, archived }) => ({
    value: id,
    label: name,
    archived,
  }));
  if (choices.length < 2) return null;

  return (
    <View style={styles.toolbar}>
      <FilterChip
        title={t('common.location.title')}
        icon={MapPin}
        choices={choices.filter(choice => !choice.archived)}
        value={locationId}
        onChoose={id =>
          id !== locationId && (isDirty ? setWantedId : onSwitch)(id)
        }
      />
      <FilterChip
        title={t('manage.form.copy')}
        icon={Copy}
        choices={choices.filter(choice => choice.value !== locationId)}
        onChoose={onCopyFrom}
      />
      {wantedId !== undefined && (
        <DiscardDialog
          onConfirm={() => onSwitch(wantedId)}
          onCancel={() => setWantedId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
