import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons';
import { Notice } from '../../components/feedback';
import { TextField } from '../../components/inputs';
import { Sheet } from '../../components/sheets';
import { useServerForm } from '../../hooks/accounts';

interface ServerSheetProps {
  onClose: () => void;
}

export function ServerSheet({ onClose }: ServerSheetProps) {
  const { t } = useTranslation();
  const form = useServerForm(onClose);
  return (
    <Sheet
      visible
      title={t('auth.server.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('auth.server.submit')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <TextField
        {...form.field('address', t('auth.server.address'))}
        autoFocus
        kind="url"
        icon={Server}
        enterKeyHint="go"
        placeholder="visitors.example.com"
        help={t('auth.server.help')}
      />
      <Notice tone="danger" message={form.failure} />
    </Sheet>
  );
}
