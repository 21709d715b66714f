import {
  IMPORT_OUTCOMES,
  type ImportOutcome,
  type StaffImportRow,
} from '@anteroom/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusCard } from '../../components/cards';
import { ChipGroup } from '../../components/choices';
import { ListGap, listStyles } from '../../components/layout';
import { LongList } from '../../components/lists';
import { Text } from '../../components/text';
import { space } from '../../themes';
import { dotted } from '../../utils/dotted';
import { ImportChoices } from './ImportChoices';
import { PlannedRow } from './PlannedRow';
import type { Plan, StaffImport } from './useStaffImport';

type Person = StaffImportRow | Plan['missing'][number];

interface Group {
  name: ImportOutcome | 'check' | 'missing';
  people: Person[];
}

const groupsOf = ({ rows, missing }: Plan): Group[] => [
  ...IMPORT_OUTCOMES.map(name => ({
    name,
    people: rows.filter(row => row.outcome === name),
  })),
  {
    name: 'check',
    people: rows.filter(
      row => row.outcome !== 'skip' && row.problems.length > 0,
    ),
  },
  { name: 'missing', people: missing },
];

interface ImportPreviewProps {
  staffImport: StaffImport;
  plan: Plan;
}

export function ImportPreview({ staffImport, plan }: ImportPreviewProps) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Group['name']>();
  const groups = useMemo(
    () => groupsOf(plan).filter(group => group.people.length > 0),
    [plan],
  );
  const shown = groups.find(group => group.name === chosen) ?? groups[0];

  return (
    <LongList
      keyboardShouldPersistTaps="handled"
      data={shown?.people}
      keyExtractor={person =>
        'line' in person ? String(person.line) : person.email
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={listStyles.content}
      ItemSeparatorComponent={ListGap}
      ListHeaderComponent={
        <View style={styles.header}>
          <ImportChoices staffImport={staffImport} plan={plan} />
          <ChipGroup
            label={t('imports.show')}
            choices={groups.map(({ name, people }) => ({
              value: name,
              label: dotted(
                t(`imports.groups.${name}.label`),
                String(people.length),
              ),
            }))}
            value={shown?.name}
            onChange={setChosen}
          />
          {shown && (
            <Text variant="caption" color="muted">
              {t(`imports.groups.${shown.name}.help`)}
            </Text>
          )}
        </View>
      }
      renderItem={({ item }) =>
        'line' in item ? (
          <PlannedRow row={item} />
        ) : (
          <StatusCard
            tone="neutral"
            title={item.full_name}
            subtitle={item.email}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.md },
});
