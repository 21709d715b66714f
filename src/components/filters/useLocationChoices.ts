import { useTranslation } from 'react-i18next';
import type { Choice } from '../choices';
import { useLocations } from '../../hooks/session';

/** All, then each location. Archived ones come last, as their visits stay in the log. */
export function useLocationChoices(chosenId: string | undefined) {
  const { t } = useTranslation();
  const { all, open } = useLocations();
  const everywhere = t('ledger.filters.allLocations');
  const choices: Choice<string | undefined>[] = [
    { value: undefined, label: everywhere },
    ...[...open, ...all.filter(location => location.archived)].map(
      ({ id, name, archived }) => ({
        value: id,
        label: name,
        detail: archived ? t('ledger.filters.archived') : undefined,
      }),
    ),
  ];
  const chosen = all.find(location => location.id === chosenId);
  const label = chosenId
    ? (chosen?.name ?? t('common.location.title'))
    : everywhere;
  return { choices, chosen, label };
}
