import { localDate, type RollCall } from '@anteroom/contract';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/buttons';
import { useDevice } from '../../hooks/services';
import { useToast } from '../../hooks/toast';
import { reportAsHtml, reportAsText } from '../../services/roll-call';
import { useRollCallWords } from './useRollCallWords';

interface ReportActionsProps {
  rollCall: RollCall;
}

export function ReportActions({ rollCall }: ReportActionsProps) {
  const { t } = useTranslation();
  const { share, print } = useDevice();
  const words = useRollCallWords();
  const toast = useToast();

  function shareReport() {
    const report = words.report(rollCall);
    share.text({ title: report.title, message: reportAsText(report) }).then(
      outcome => outcome === 'copied' && toast(t('rollCall.report.copied')),
      () => toast(t('rollCall.report.shareFailed'), { tone: 'danger' }),
    );
  }

  function printReport() {
    const date = localDate(rollCall.started_at, rollCall.location.timezone);
    print
      .document({
        name: `roll-call-${date}`,
        html: reportAsHtml(words.report(rollCall)),
      })
      .catch(() => toast(t('rollCall.printFailed'), { tone: 'danger' }));
  }

  return (
    <ButtonRow>
      <Button
        compact
        variant="outline"
        icon={Printer}
        label={t('rollCall.report.print')}
        onPress={printReport}
      />
      <Button
        compact
        icon={Share2}
        label={t('rollCall.report.share')}
        onPress={shareReport}
      />
    </ButtonRow>
  );
}
