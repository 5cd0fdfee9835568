import { moveFile } from '@dr.pogodin/react-native-fs';
import { captureRef } from 'react-native-view-shot';
import type { CaptureOptions, ViewCapture } from '../types';
import { prepareTemporaryPath } from './temporaryFiles';

export const viewCapture: ViewCapture = {
  async capturePng(
    viewRef,
    { fileName, widthPixels, heightPixels }: CaptureOptions,
  ) {
    const path = await prepareTemporaryPath(fileName);
    const captureUri = await captureRef(viewRef, {
      format: 'png',
      result: 'tmpfile',
      width: widthPixels,
      height: heightPixels,
      sizeUnit: 'px',
    });
    // The capture has a random name and may be in Android's external cache, which cannot be shared.
    await moveFile(captureUri, path);
    return path;
  },
};
