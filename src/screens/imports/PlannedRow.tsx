import type {
  ImportOutcome,
  RowProblem,
  StaffImportRow,
} from '@anteroom/contract';
import { useTranslation } from 'react-i18next';
import { StatusCard } from '../../components/cards';
import { Text } from '../../components/text';
import { useLocationNames } from '../../hooks/staff';
import { wordProblem } from '../../i18n';
import type { Tone } from '../../themes';
import { dotted } from '../../utils/dotted';

const tones: Record<ImportOutcome, Tone> = {
  add: 'success',
  change: 'info',
  skip: 'danger',
  same: 'neutral',
};

interface PlannedRowProps {
  row: StaffImportRow;
}

export function PlannedRow({ row }: PlannedRowProps) {
  const { t } = useTranslation();
  const namesOf = useLocationNames();
  const isSkipped = row.outcome === 'skip';

  function wordsFor({ field, problem, value }: RowProblem) {
    const words = wordProblem(problem, t(`imports.keys.${field}`));
    return value ? t('imports.row.problem', { value, words }) : words;
  }

  return (
    <StatusCard
      tone={tones[row.outcome]}
      title={row.full_name || t('imports.row.noName')}
      subtitle={
        isSkipped
          ? row.email
          : dotted(
              row.email,
              t(`common.roles.${row.role}`),
              namesOf(row.location_ids),
              row.phone,
            )
      }
      tags={row.changed.map(key => ({
        tone: 'info',
        label: t(`imports.keys.${key === 'location_ids' ? 'locations' : key}`),
      }))}
      note={t('imports.row.line', { line: row.line })}
    >
      {row.problems.length > 0 &&
        row.problems.map(problem => (
          <Text
            key={problem.field}
            variant="caption"
            color={isSkipped ? 'danger' : 'warning'}
          >
            {wordsFor(problem)}
          </Text>
        ))}
    </StatusCard>
  );
}
