import type { CSSProperties } from 'react';
import type { DatePickerProps } from '../../src/services/types';

export default function BrowserDatePicker({
  value,
  onSelect,
  onCancel,
}: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Calendar date"
      autoFocus
      required
      // The range keeps a partly typed year, such as 0020, from being selected.
      min="1900-01-01"
      max="9999-12-31"
      defaultValue={value}
      style={INPUT_STYLE}
      onChange={({ target }) => {
        if (target.validity.valid) {
          onSelect(target.value);
        }
      }}
      onKeyDown={({ key }) => {
        if (key === 'Escape') {
          onCancel();
        }
      }}
    />
  );
}

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 48,
  padding: '0 16px',
  border: '1px solid GrayText',
  borderRadius: 16,
  font: '16px Inter-Regular',
};
