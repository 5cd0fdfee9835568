import { render, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { buildNativeError, nativeDateDialog } from './nativeModules';
import SystemDatePicker from '../../../src/services/device/SystemDatePicker';
import type { DatePickerProps } from '../../../src/services/types';
import { PALETTES } from '../../../src/theme/palettes';

// Jest resolves the iOS variant of each module. These select the library's Android code.
jest.mock('@react-native-community/datetimepicker/src/datetimepicker', () =>
  jest.requireActual(
    '@react-native-community/datetimepicker/src/datetimepicker.android',
  ),
);
jest.mock(
  '@react-native-community/datetimepicker/src/DateTimePickerAndroid',
  () =>
    jest.requireActual(
      '@react-native-community/datetimepicker/src/DateTimePickerAndroid.android',
    ),
);
jest.mock('@react-native-community/datetimepicker/src/picker', () => ({
  date: jest.requireActual(
    '@react-native-community/datetimepicker/src/datepicker.android',
  ).default,
}));

const SELECTION = {
  action: 'dateSetAction',
  timestamp: Date.parse('2027-02-01T01:30:00Z'),
};

function buildPicker(props: Partial<DatePickerProps> = {}) {
  return (
    <ThemeProvider theme={{ ...PALETTES.glassDark, fontScale: 1 }}>
      <SystemDatePicker
        value="2027-01-10"
        onSelect={jest.fn()}
        onCancel={jest.fn()}
        {...props}
      />
    </ThemeProvider>
  );
}

/** Keeps the next dialog open until the returned function confirms it. */
function deferDialogResult() {
  let confirmDialog = () => {};
  nativeDateDialog.open.mockReturnValueOnce(
    new Promise(resolve => {
      confirmDialog = () => resolve(SELECTION);
    }),
  );
  return confirmDialog;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('opens the dialog on mount and selects the local day', async () => {
  const onSelect = jest.fn();
  nativeDateDialog.open.mockResolvedValueOnce(SELECTION);

  await render(buildPicker({ onSelect }));

  await waitFor(() => expect(onSelect).toHaveBeenCalledWith('2027-01-31'));
  expect(nativeDateDialog.open).toHaveBeenCalledWith(
    expect.objectContaining({ value: Date.parse('2027-01-10T03:00:00Z') }),
  );
});

it('cancels when the dialog is dismissed', async () => {
  const onCancel = jest.fn();
  nativeDateDialog.open.mockResolvedValueOnce({ action: 'dismissedAction' });

  await render(buildPicker({ onCancel }));

  await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
});

it('cancels when the dialog cannot open', async () => {
  const onCancel = jest.fn();
  nativeDateDialog.open.mockRejectedValueOnce(
    buildNativeError('E_NO_ACTIVITY'),
  );

  await render(buildPicker({ onCancel }));

  await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
});

it('calls the latest handler without reopening the dialog', async () => {
  const onSelect = jest.fn();
  const confirmDialog = deferDialogResult();
  const { rerender } = await render(buildPicker());

  await rerender(buildPicker({ onSelect }));
  confirmDialog();

  await waitFor(() => expect(onSelect).toHaveBeenCalledWith('2027-01-31'));
  expect(nativeDateDialog.open).toHaveBeenCalledTimes(1);
});

it('dismisses the dialog on unmount', async () => {
  deferDialogResult();
  const { unmount } = await render(buildPicker());
  nativeDateDialog.dismiss.mockClear();

  await unmount();

  expect(nativeDateDialog.dismiss).toHaveBeenCalledTimes(1);
});
