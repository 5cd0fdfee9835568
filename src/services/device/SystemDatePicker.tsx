import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { toIsoDate, toLocalDate } from '../../utils/dates';
import type { DatePickerProps } from '../types';

export default function SystemDatePicker({
  value,
  onSelect,
  onCancel,
}: DatePickerProps) {
  const theme = useTheme();

  // Android resets the open dialog to `value` whenever a handler's identity changes.
  const handlersRef = useRef({ onSelect, onCancel });
  useEffect(() => {
    handlersRef.current = { onSelect, onCancel };
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) =>
      handlersRef.current.onSelect(toIsoDate(date)),
    [],
  );
  const handleDismiss = useCallback(() => handlersRef.current.onCancel(), []);

  const sharedProps = {
    value: toLocalDate(value),
    onValueChange: handleValueChange,
    onDismiss: handleDismiss,
  };

  return Platform.OS === 'ios' ? (
    <DateTimePicker
      {...sharedProps}
      display="inline"
      themeVariant={theme.isDark ? 'dark' : 'light'}
      accentColor={theme.colors.primary}
    />
  ) : (
    <DateTimePicker {...sharedProps} onError={handleDismiss} />
  );
}
