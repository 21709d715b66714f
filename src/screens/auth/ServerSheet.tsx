import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/inputs';
import { FormSheet } from '../../components/sheets';
import { useServerForm } from '../../hooks/accounts';

interface ServerSheetProps {
  onClose: () => void;
}

export function ServerSheet({ onClose }: ServerSheetProps) {
  const { t } = useTranslation();
  const form = useServerForm(onClose);
  return (
    <FormSheet
      title={t('auth.server.title')}
      submitLabel={t('auth.server.submit')}
      form={form}
      onClose={onClose}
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
    </FormSheet>
  );
}
