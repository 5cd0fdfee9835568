import Chip from '../../../components/controls/Chip';
import ChipField from '../../../components/fields/ChipField';
import { FREQUENCIES, type Frequency } from '../../../domain/expenses/schemas';
import { FREQUENCY_LABELS } from '../recurring/frequencyLabels';

interface RepeatFieldProps {
  frequency: Frequency | null;
  onChange: (frequency: Frequency) => void;
  /** Adds the choice "Never". */
  onClear?: () => void;
}

export default function RepeatField({
  frequency,
  onChange,
  onClear,
}: RepeatFieldProps) {
  return (
    <ChipField label="Repeat">
      {onClear && (
        <Chip label="Never" isSelected={frequency === null} onPress={onClear} />
      )}
      {FREQUENCIES.map(option => (
        <Chip
          key={option}
          label={FREQUENCY_LABELS[option]}
          isSelected={option === frequency}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipField>
  );
}
