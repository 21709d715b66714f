import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons';
import { InnerHeader } from '../../components/headers';
import { Screen } from '../../components/layout';
import type { ScreenProps } from '../../types/routes';
import { FileGuide } from './FileGuide';
import { ImportFooter } from './ImportFooter';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { useStaffImport } from './useStaffImport';

export function ImportStaffScreen({ navigation }: ScreenProps<'ImportStaff'>) {
  const { t } = useTranslation();
  const staffImport = useStaffImport();
  const { plan, result } = staffImport;
  const header = <InnerHeader title={t('imports.title')} />;

  if (result) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('common.done')}
            onPress={() => navigation.popTo('Staff')}
          />
        }
      >
        <ImportResult result={result} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      scroll={!plan}
      width={plan ? 'list' : 'form'}
      footer={<ImportFooter staffImport={staffImport} />}
    >
      {plan ? (
        <ImportPreview staffImport={staffImport} plan={plan} />
      ) : (
        <FileGuide />
      )}
    </Screen>
  );
}
