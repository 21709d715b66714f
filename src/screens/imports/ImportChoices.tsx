import { STAFF_COLUMNS } from '@anteroom/contract';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconRow } from '../../components/cards';
import { Notice } from '../../components/feedback';
import { ColumnsRow, ColumnsSheet } from '../../components/imports';
import { ChoiceSheet, SwitchRow } from '../../components/inputs';
import { useLocations } from '../../hooks/session';
import { space } from '../../themes';
import type { Plan, StaffImport } from './useStaffImport';

interface ImportChoicesProps {
  staffImport: StaffImport;
  plan: Plan;
}

export function ImportChoices({ staffImport, plan }: ImportChoicesProps) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'columns' | 'location'>();
  const close = () => setSheet(undefined);
  const locations = [
    ...useLocations().open.map(({ id, name }) => ({ value: id, label: name })),
    { value: undefined, label: t('imports.location.none') },
  ];
  const keys = plan.columns.flatMap(column => column.key ?? []);
  const isMatched =
    keys.includes('email') && keys.some(key => key.endsWith('_name'));
  const isBusy = staffImport.isReading || staffImport.isSaving;

  return (
    <>
      <Card style={[styles.card, isBusy && styles.frozen]}>
        <IconRow
          icon={FileSpreadsheet}
          label={staffImport.fileName}
          detail={t('imports.rows', { count: plan.rows.length })}
          value={t('imports.replace')}
          valueColor="success"
          onPress={staffImport.pick}
        />
        <ColumnsRow
          columns={plan.columns}
          onPress={() => setSheet('columns')}
        />
        <IconRow
          icon={MapPin}
          label={t('common.location.title')}
          detail={t('imports.location.help')}
          value={
            locations.find(({ value }) => value === plan.choices.location_id)
              ?.label
          }
          valueColor="success"
          onPress={() => setSheet('location')}
        />
        {plan.uninvited > 0 && (
          <SwitchRow
            icon={Mail}
            label={t('imports.invite.label')}
            detail={
              staffImport.invitesNow
                ? t('imports.invite.now', { count: plan.uninvited })
                : t('imports.invite.later')
            }
            value={staffImport.invitesNow}
            onChange={staffImport.setInvitesNow}
          />
        )}
      </Card>
      <Notice
        tone="warning"
        message={!isMatched && t('imports.columns.unmatched')}
        action={{
          label: t('imports.columns.match'),
          onPress: () => setSheet('columns'),
        }}
      />
      {sheet === 'columns' && (
        <ColumnsSheet
          columns={plan.columns}
          meanings={STAFF_COLUMNS}
          onChoose={staffImport.chooseColumns}
          onClose={close}
        />
      )}
      <ChoiceSheet
        visible={sheet === 'location'}
        title={t('common.location.title')}
        choices={locations}
        value={plan.choices.location_id}
        onChoose={staffImport.chooseLocation}
        onClose={close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs, paddingHorizontal: space.md },
  frozen: { pointerEvents: 'none', opacity: 0.6 },
});
