import { EXPORT_FORMATS } from '@anteroom/contract';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons';
import { Notice } from '../../components/feedback';
import { Sheet } from '../../components/sheets';
import { Text } from '../../components/text';
import type { useExport } from '../../hooks/ledger';
import { useToast } from '../../hooks/toast';
import { errorText } from '../../services/api';

interface ExportSheetProps {
  visible: boolean;
  /** What the file will hold. */
  about: string;
  file: ReturnType<typeof useExport>;
  onClose: () => void;
}

export function ExportSheet({
  visible,
  about,
  file,
  onClose,
}: ExportSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();

  function close() {
    file.cancel();
    file.reset();
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t('ledger.export.title')}
      onClose={close}
      footer={EXPORT_FORMATS.map(format => (
        <Button
          key={format}
          variant="outline"
          icon={Download}
          label={t(`ledger.export.${format}`)}
          busy={file.isPending && file.variables === format}
          disabled={file.isPending}
          onPress={() =>
            file.mutate(format, {
              onSuccess(outcome) {
                onClose();
                if (outcome === 'saved') toast(t('ledger.export.saved'));
              },
            })
          }
        />
      ))}
    >
      <Text color="muted">{about}</Text>
      <Notice tone="danger" message={file.error && errorText(file.error)} />
    </Sheet>
  );
}
