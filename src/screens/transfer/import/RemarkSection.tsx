import { useMemo } from 'react';
import DividedGroup from '../../../components/layout/DividedGroup';
import Section from '../../../components/layout/Section';
import type { ImportRemark } from '../../../domain/transfer/importReport';
import { groupBy } from '../../../utils/records';
import RemarkGroup from './RemarkGroup';

interface RemarkSectionProps {
  title: string;
  remarks: ImportRemark[];
}

export default function RemarkSection({ title, remarks }: RemarkSectionProps) {
  const groups = useMemo(
    () => [...groupBy(remarks, ({ reason }) => reason)],
    [remarks],
  );
  if (groups.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <DividedGroup>
        {groups.map(([reason, group]) => (
          <RemarkGroup key={reason} reason={reason} remarks={group} />
        ))}
      </DividedGroup>
    </Section>
  );
}
