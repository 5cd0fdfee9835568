import styled, { useTheme } from 'styled-components/native';
import AppText from '../../components/display/AppText';
import type { CollectionName, Collections } from '../../domain/appData';
import { RECORD_LABELS } from '../../domain/backup/format';
import { radius, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { formatInteger } from '../../utils/text';

/** Listed even if they are empty. */
const MAIN_COLLECTIONS: CollectionName[] = ['notes', 'projects', 'expenses'];
const DISPLAY_ORDER: CollectionName[] = [
  'notes',
  'projects',
  'budgetItems',
  'expenses',
  'recurringExpenses',
  'goals',
  'noteCategories',
  'budgetCategories',
  'expenseCategories',
];
/** Fits a count of six digits at the default text size. */
const COUNT_COLUMN_WIDTH = 58;

interface RecordCountTableProps {
  current: Collections;
  backup: Collections;
}

/** Lists the record counts of a backup beside the current ones. */
export default function RecordCountTable({
  current,
  backup,
}: RecordCountTableProps) {
  const { fontScale } = useTheme();
  const { isSingleColumn } = useLayout();
  const countStyle = isSingleColumn
    ? ({ minWidth: '50%' } as const)
    : { minWidth: COUNT_COLUMN_WIDTH * fontScale };
  const rows = DISPLAY_ORDER.filter(
    name =>
      MAIN_COLLECTIONS.includes(name) ||
      current[name].length + backup[name].length > 0,
  ).map(name => ({
    label: RECORD_LABELS[name].plural,
    currentCount: formatInteger(current[name].length),
    backupCount: formatInteger(backup[name].length),
  }));

  return (
    <Table>
      <Row aria-hidden>
        {['Now', 'Backup'].map(heading => (
          <AppText
            key={heading}
            variant="caption"
            color="onSurfaceVariant"
            align="right"
            style={countStyle}
          >
            {heading}
          </AppText>
        ))}
      </Row>
      {rows.map(({ label, currentCount, backupCount }) => (
        <Row
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${currentCount} now, ${backupCount} in the backup`}
        >
          <Label variant="secondary" $isOwnLine={isSingleColumn}>
            {label}
          </Label>
          <AppText
            variant="secondary"
            color="onSurfaceVariant"
            align="right"
            isTabular
            style={countStyle}
          >
            {currentCount}
          </AppText>
          <AppText
            variant="secondary"
            font="semibold"
            align="right"
            isTabular
            style={countStyle}
          >
            {backupCount}
          </AppText>
        </Row>
      ))}
    </Table>
  );
}

const Table = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px;
  border-radius: ${radius.field}px;
  background-color: ${({ theme }) => theme.colors.surfaceHigh};
`;

const Row = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: flex-end;
`;

const Label = styled(AppText)<{ $isOwnLine: boolean }>`
  flex-grow: 1;
  flex-basis: ${({ $isOwnLine }) => ($isOwnLine ? '100%' : '0px')};
`;
