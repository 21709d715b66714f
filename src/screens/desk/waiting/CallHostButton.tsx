import type { Visit } from '@anteroom/contract';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons';
import { useCallHost } from './useCallHost';

interface CallHostButtonProps {
  host: Visit['host'];
}

export function CallHostButton({ host }: CallHostButtonProps) {
  const { t } = useTranslation();
  const { call, dialog } = useCallHost(host);
  return (
    <>
      <Button
        variant="outline"
        icon={Phone}
        label={t('desk.call.title')}
        onPress={call}
      />
      {dialog}
    </>
  );
}
