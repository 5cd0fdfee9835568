import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { formatShortDate, type IsoDate } from '../../utils/dates';
import Chip from '../controls/Chip';
import ChipField from './ChipField';

interface DatePreset<Value> {
  label: string;
  date: Value;
}

interface DateFieldProps<Value> {
  label: string;
  value: Value | IsoDate;
  onChange: (date: Value | IsoDate) => void;
  /** One-tap choices, such as "Today", or "No date" with a null date. */
  presets: readonly DatePreset<Value>[];
  today: IsoDate;
}

/** Preset chips and a chip that opens the system date picker. */
export default function DateField<Value extends IsoDate | null>({
  label,
  value,
  onChange,
  presets,
  today,
}: DateFieldProps<Value>) {
  const services = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCustomDate =
    value !== null && !presets.some(preset => preset.date === value);

  function selectDate(date: Value | IsoDate) {
    setIsPickerOpen(false);
    onChange(date);
  }

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <>
      <ChipField label={label}>
        {presets.map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.date === value}
            onPress={() => selectDate(preset.date)}
          />
        ))}
        <Chip
          label={isCustomDate ? formatShortDate(value, today) : 'Pick a date'}
          icon={Calendar}
          isSelected={isCustomDate}
          onPress={togglePicker}
        />
      </ChipField>
      {isPickerOpen && (
        <services.DatePicker
          value={value ?? today}
          // The iOS calendar also reports each turn of its month wheel, so it stays open.
          onSelect={Platform.OS === 'ios' ? onChange : selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
