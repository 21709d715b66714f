import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons';
import { useCodeRequest, type CodeRequestName } from '../../hooks/accounts';
import { useNow } from '../../hooks/time';
import { useToast } from '../../hooks/toast';
import { errorText } from '../../services/api';

const WAIT_SECONDS = 30;

interface ResendLinkProps {
  request: CodeRequestName;
  email: string;
  onSent: () => void;
}

export function ResendLink({ request, email, onSent }: ResendLinkProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const requestCode = useCodeRequest(request);
  const [sentAt, setSentAt] = useState(Date.now);
  const waited = Math.max(0, useNow(1000).getTime() - sentAt);
  const seconds = WAIT_SECONDS - Math.floor(waited / 1000);

  async function resend() {
    setSentAt(Date.now());
    try {
      await requestCode(email);
      onSent();
      toast(t('auth.code.resent'), { tone: 'success' });
    } catch (error) {
      setSentAt(0);
      toast(errorText(error), { tone: 'danger' });
    }
  }

  return (
    <LinkButton
      label={
        seconds > 0
          ? t('auth.code.resendIn', { seconds })
          : t('auth.code.resend')
      }
      disabled={seconds > 0}
      onPress={resend}
    />
  );
}
