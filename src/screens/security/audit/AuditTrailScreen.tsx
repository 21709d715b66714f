import Download from 'lucide-react-native/icons/download';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../../components/buttons';
import { EmptyState } from '../../../components/feedback';
import { InnerHeader } from '../../../components/headers';
import { Screen, listStyles } from '../../../components/layout';
import { LongList } from '../../../components/lists';
import { QueryState } from '../../../components/queries';
import { usePagedEndpoint } from '../../../hooks/api';
import { useIsWide } from '../../../hooks/layout';
import { useExport } from '../../../hooks/ledger';
import { ExportSheet } from '../ExportSheet';
import { AuditRow } from './AuditRow';
import { useAuditView } from './useAuditView';

export function AuditTrailScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { view, chips } = useAuditView();
  const [isExporting, setIsExporting] = useState(false);
  const trail = usePagedEndpoint(
    'listAudit',
    { query: view },
    { keepPrevious: true, live: false, persist: false, staleTime: 0 },
  );
  const file = useExport('exportAudit', 'audit-trail', format => ({
    query: { ...view, format },
  }));
  const exportButton = {
    icon: Download,
    label: t('ledger.export.title'),
    onPress: () => setIsExporting(true),
  };

  return (
    <Screen
      width="list"
      scroll={false}
      header={
        <InnerHeader
          title={t('security.audit.title')}
          right={
            isWide ? (
              <Button compact variant="outline" {...exportButton} />
            ) : (
              <IconButton {...exportButton} />
            )
          }
        />
      }
    >
      {chips}
      <QueryState query={trail}>
        {entries => (
          <LongList
            key={JSON.stringify(view)}
            data={entries}
            renderItem={({ item }) => (
              <AuditRow entry={item} timezone={view.timezone} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={ScrollText}
                title={t('security.audit.empty')}
                message={t('security.audit.emptyHelp')}
              />
            }
            onEndReached={trail.loadMore}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={listStyles.content}
          />
        )}
      </QueryState>
      <ExportSheet
        visible={isExporting}
        about={t('security.audit.exportAbout')}
        file={file}
        onClose={() => {
          setIsExporting(false);
          void trail.refetch();
        }}
      />
    </Screen>
  );
}
