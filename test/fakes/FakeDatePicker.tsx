import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../src/services/types';

/** Selects the date that a test enters with `pickDate`. */
export default function FakeDatePicker({ value, onSelect }: DatePickerProps) {
  return (
    <TextInput aria-label="Date picker" value={value} onChangeText={onSelect} />
  );
}
