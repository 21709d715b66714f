import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InnerHeader } from '../../../components/headers';
import { Screen } from '../../../components/layout';

interface WalkInFrameProps {
  footer?: ReactNode;
  children: ReactNode;
}

export function WalkInFrame(props: WalkInFrameProps) {
  const { t } = useTranslation();
  return (
    <Screen
      {...props}
      header={<InnerHeader title={t('desk.walkIn.title')} />}
      offlineMessage={t('common.offline.desk')}
    />
  );
}
