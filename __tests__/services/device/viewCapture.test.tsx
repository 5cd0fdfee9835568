import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import ReactNative, { View, type HostInstance } from 'react-native';
import { addFile, files } from './nativeFileSystem';
import { buildNativeError, nativeViewShot } from './nativeModules';
import { viewCapture } from '../../../src/services/device/viewCapture';

const OPTIONS = {
  fileName: 'Beach trip.png',
  widthPixels: 1080,
  heightPixels: 1350,
};
const VIEW_TAG = 42;

async function renderView() {
  const viewRef = createRef<HostInstance>();
  await render(<View ref={viewRef} collapsable={false} />);
  // The test renderer assigns no native view tags.
  jest.spyOn(ReactNative, 'findNodeHandle').mockReturnValue(VIEW_TAG);
  return viewRef;
}

it.each([
  ['Android', 'file:///external/cache/1.png', '/external/cache/1.png'],
  ['iOS', '/app/tmp/ReactNative/1.png', '/app/tmp/ReactNative/1.png'],
])(
  'moves the %s capture over an earlier one in the cache directory',
  async (_platform, captureUri, capturePath) => {
    addFile('/app/cache/outgoing/Beach trip.png', 'earlier');
    addFile(capturePath, 'current');
    nativeViewShot.captureRef.mockResolvedValueOnce(captureUri);

    const path = await viewCapture.capturePng(await renderView(), OPTIONS);

    expect(path).toBe('/app/cache/outgoing/Beach trip.png');
    expect([...files]).toEqual([[path, Buffer.from('current')]]);
  },
);

it('requests the size in pixels, which iOS takes as points at 2x', async () => {
  addFile('/app/tmp/1.png', '');
  nativeViewShot.captureRef.mockResolvedValueOnce('/app/tmp/1.png');

  await viewCapture.capturePng(await renderView(), OPTIONS);

  expect(nativeViewShot.captureRef).toHaveBeenCalledWith(
    VIEW_TAG,
    expect.objectContaining({ format: 'png', width: 540, height: 675 }),
  );
});

it('rejects if the capture fails', async () => {
  nativeViewShot.captureRef.mockRejectedValueOnce(
    buildNativeError('E_UNABLE_TO_SNAPSHOT'),
  );

  await expect(
    viewCapture.capturePng(await renderView(), OPTIONS),
  ).rejects.toThrow('E_UNABLE_TO_SNAPSHOT');
});

it('rejects if the view is unmounted', async () => {
  await expect(
    viewCapture.capturePng({ current: null }, OPTIONS),
  ).rejects.toThrow('failed to resolve view');
});
