import { toBlob } from 'html-to-image';
import type { FileSystem, ViewCapture } from '../../src/services/types';

export function createViewCapture(fileSystem: FileSystem): ViewCapture {
  return {
    async capturePng(viewRef, { fileName, widthPixels, heightPixels }) {
      // In react-native-web, the instance of a host component is its DOM element.
      const element: unknown = viewRef.current;
      if (!(element instanceof HTMLElement)) {
        throw new Error('viewRef does not refer to a mounted view');
      }
      // react-native-web ignores `allowFontScaling={false}`, which a captured view uses.
      element.style.setProperty('text-size-adjust', '100%');
      const blob = await toBlob(element, {
        canvasWidth: widthPixels,
        canvasHeight: heightPixels,
        pixelRatio: 1,
        // The phone captures a view's content wherever the view is positioned.
        style: { position: 'relative', inset: '0', transform: 'none' },
      });
      if (!blob) {
        throw new Error(`Cannot encode ${widthPixels}x${heightPixels} pixels`);
      }
      const bytes = new Uint8Array(await blob.arrayBuffer());
      return fileSystem.writeTemporaryFile(fileName, bytes);
    },
  };
}
