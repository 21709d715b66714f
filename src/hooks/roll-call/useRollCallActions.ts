import { useTranslation } from 'react-i18next';
import { useServices } from '../services';
import { useToast } from '../toast';

export function useRollCallActions() {
  const { t } = useTranslation();
  const { start, mark, end, discardRefused } = useServices().rollCalls;
  const toast = useToast();

  const warnIfUnsaved =
    <Input extends unknown[]>(action: (...input: Input) => Promise<unknown>) =>
    (...input: Input) =>
      void action(...input).catch(() =>
        toast(t('rollCall.notStored'), { tone: 'danger' }),
      );

  return {
    start: warnIfUnsaved(start),
    mark: warnIfUnsaved(mark),
    end: warnIfUnsaved(end),
    discardRefused: warnIfUnsaved(discardRefused),
  };
}
