import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRows } from '../../components/cards';
import { EmptyState } from '../../components/feedback';
import { Text } from '../../components/text';

export function FileGuide() {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <EmptyState
          icon={FileSpreadsheet}
          title={t('imports.guide.title')}
          message={t('imports.guide.message')}
        />
      </View>
      <DetailRows
        rows={[
          {
            label: t('imports.guide.needed'),
            value: t('imports.guide.neededColumns'),
          },
          {
            label: t('imports.guide.optional'),
            value: t('imports.guide.optionalColumns'),
          },
          {
            label: t('imports.guide.format'),
            value: t('imports.guide.formats'),
          },
          { label: t('imports.guide.limit'), value: t('imports.guide.limits') },
        ]}
      />
      <Text variant="caption" color="muted" centered>
        {t('imports.guide.promise')}
      </Text>
    </>
  );
}
