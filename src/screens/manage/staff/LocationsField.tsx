import type { Role } from '@anteroom/contract';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/choices';
import { Notice } from '../../../components/feedback';
import { FieldFrame } from '../../../components/inputs';
import { useLocations } from '../../../hooks/session';
import { space } from '../../../themes';

interface LocationsFieldProps {
  role: Role;
  value: string[];
  onChange: (ids: string[]) => void;
}

export function LocationsField({ role, value, onChange }: LocationsFieldProps) {
  const { t } = useTranslation();
  const offered = useLocations().all.filter(
    ({ id, archived }) => !archived || value.includes(id),
  );
  return (
    <FieldFrame label={t('manage.locations.title')}>
      <View
        role="group"
        aria-label={t('manage.locations.title')}
        style={styles.chips}
      >
        {offered.map(({ id, name }) => {
          const isChosen = value.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              icon={isChosen ? Check : undefined}
              selected={isChosen}
              onPress={() =>
                onChange(
                  isChosen ? value.filter(each => each !== id) : [...value, id],
                )
              }
            />
          );
        })}
      </View>
      <Notice
        tone="warning"
        message={
          role === 'receptionist' &&
          value.length === 0 &&
          t('manage.member.noDesk')
        }
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
