import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import type { Offer } from '../../types/offer';
import { Button, LinkButton } from '../buttons';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

interface PermissionExplainerProps {
  icon: LucideIcon;
  title: string;
  /** Why the app needs it. */
  message: string;
  /** Refused already, so only the settings can change it. */
  denied?: boolean;
  /** Allowed or not, there is none to use. */
  unavailable?: boolean;
  onAllow: () => void;
  /** Absent in a browser, which has no link to its settings. */
  onOpenSettings?: () => void;
  /** The way on without the permission. */
  skip?: Offer;
}

export function PermissionExplainer({
  denied,
  unavailable,
  onAllow,
  onOpenSettings,
  skip,
  ...words
}: PermissionExplainerProps) {
  const { t } = useTranslation();
  const hasFailed = denied || unavailable;
  return (
    <EmptyState {...words} tone={hasFailed ? 'warning' : 'success'}>
      <Notice
        message={denied && !onOpenSettings && t('common.permission.inBrowser')}
      />
      {denied && onOpenSettings ? (
        <Button
          label={t('common.permission.openSettings')}
          onPress={onOpenSettings}
        />
      ) : (
        <Button
          label={t(hasFailed ? 'common.retry' : 'common.continue')}
          onPress={onAllow}
        />
      )}
      {skip && <LinkButton {...skip} />}
    </EmptyState>
  );
}
