import { Platform } from 'react-native';
import { buildNativeError, nativeShare } from './nativeModules';
import { shareSheet } from '../../../src/services/device/shareSheet';

const FILE = { path: '/app/cache/Café #1?.png', mimeType: 'image/png' };
const FILE_URI = 'file:///app/cache/Caf%C3%A9%20%231%3F.png';

it('shares an encoded file URI with its MIME type on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  nativeShare.open.mockResolvedValueOnce({ success: true });

  expect(await shareSheet.shareFile(FILE)).toBe('completed');
  expect(nativeShare.open).toHaveBeenCalledWith({
    url: FILE_URI,
    type: 'image/png',
    failOnCancel: false,
  });
});

it('excludes the iOS activities that need a usage description', async () => {
  nativeShare.open.mockResolvedValueOnce({ success: true, message: '' });

  expect(await shareSheet.shareFile(FILE)).toBe('completed');
  expect(nativeShare.open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: [FILE_URI],
      excludedActivityTypes: [
        'com.apple.UIKit.activity.SaveToCameraRoll',
        'com.apple.UIKit.activity.AssignToContact',
      ],
    }),
  );
});

it('reports a cancellation without rejecting', async () => {
  nativeShare.open.mockResolvedValueOnce({
    success: false,
    message: 'CANCELED',
  });

  expect(await shareSheet.shareFile(FILE)).toBe('cancelled');
});

it('rejects if the share sheet fails', async () => {
  nativeShare.open.mockRejectedValueOnce(
    buildNativeError('EUNSPECIFIED', 'not_available'),
  );

  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('not_available');
});
