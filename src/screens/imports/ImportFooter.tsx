import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons';
import { Notice } from '../../components/feedback';
import { ProgressBar } from '../../components/progress';
import type { StaffImport } from './useStaffImport';

interface ImportFooterProps {
  staffImport: StaffImport;
}

export function ImportFooter({ staffImport }: ImportFooterProps) {
  const { t } = useTranslation();
  const { plan, isReading, isSaving, invitesNow } = staffImport;
  const isBusy = isReading || isSaving;
  const percent = Math.round(staffImport.sent * 100);
  const working = t(
    isSaving ? 'imports.progress.saving' : 'imports.progress.reading',
  );
  const progress =
    percent < 100 ? t('imports.progress.sending', { percent }) : working;
  const count = plan?.rows.filter(
    row => row.outcome === 'add' || row.outcome === 'change',
  ).length;
  const sendsInvitations = invitesNow && !!plan?.uninvited;
  const otherwise = t(
    sendsInvitations ? 'imports.onlyInvite' : 'imports.nothing',
  );

  return (
    <>
      <Notice tone="danger" message={staffImport.failure} />
      {isBusy && <ProgressBar label={progress} percent={percent} />}
      {plan ? (
        <Button
          label={count ? t('imports.save', { count }) : otherwise}
          disabled={!count && !sendsInvitations}
          busy={isBusy}
          onPress={staffImport.save}
        />
      ) : (
        <Button
          icon={FileUp}
          label={t('imports.pick')}
          busy={isBusy}
          onPress={staffImport.pick}
        />
      )}
    </>
  );
}
