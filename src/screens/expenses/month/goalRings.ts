import type { LabelledRing } from '../../../components/rings/RingLegendRow';
import { describeExcess } from '../../../utils/excess';
import {
  getRatio,
  type MinorUnits,
  type MoneyFormat,
} from '../../../utils/money';

interface GoalSubject {
  id: string;
  name: string;
  color: string;
}

/** Describes the progress of `subject`, a category or all spending, for a ring or a bar. */
export function describeGoal(
  subject: GoalSubject,
  { spent, goal }: { spent: MinorUnits; goal: MinorUnits | undefined },
  { format }: MoneyFormat,
): LabelledRing {
  let detailText = 'spent';
  if (goal !== undefined) {
    detailText = describeExcess(spent, goal, format) ?? `/ ${format(goal)}`;
  }
  return {
    key: subject.id,
    label: subject.name,
    color: subject.color,
    ratio: getRatio(spent, goal ?? 0),
    valueText: format(spent),
    detailText,
  };
}
