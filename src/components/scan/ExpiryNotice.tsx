import { localDate } from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/services';
import { useNow } from '../../hooks/time';
import { Notice } from '../feedback';

interface ExpiryNoticeProps {
  /** The document's last valid day, as YYYY-MM-DD. */
  expiresOn: string;
}

export function ExpiryNotice({ expiresOn }: ExpiryNoticeProps) {
  const { t, i18n } = useTranslation();
  const today = localDate(useNow(), useDevice().locale.timezone());
  const date = new Date(expiresOn).toLocaleDateString(i18n.language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  return (
    <Notice
      tone="warning"
      message={expiresOn < today && t('scan.expired', { date })}
    />
  );
}
