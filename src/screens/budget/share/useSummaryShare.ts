import { useRef, useState } from 'react';
import type { HostInstance } from 'react-native';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useServices } from '../../../context/ServicesContext';
import { toSafeFileName } from '../../../utils/fileNames';
import { IMAGE_HEIGHT, IMAGE_WIDTH, PIXELS_PER_POINT } from './imageLayout';

/** Mount `SummaryImage` with `imageRef` while the status is `capturing`; it calls `shareImage`. */
export function useSummaryShare() {
  const { viewCapture, shareSheet } = useServices();
  const { showErrorToast } = useOverlays();
  const imageRef = useRef<HostInstance>(null);
  const [status, setStatus] = useState<'idle' | 'capturing' | 'sharing'>(
    'idle',
  );

  async function shareImage(projectName: string) {
    try {
      const path = await viewCapture.capturePng(imageRef, {
        fileName: `${toSafeFileName(projectName, 'Budget')}.png`,
        widthPixels: IMAGE_WIDTH * PIXELS_PER_POINT,
        heightPixels: IMAGE_HEIGHT * PIXELS_PER_POINT,
      });
      setStatus('sharing');
      await shareSheet.shareFile({ path, mimeType: 'image/png' });
    } catch {
      showErrorToast("The image couldn't be shared. Try again.");
    }
    setStatus('idle');
  }

  return {
    status,
    imageRef,
    startSharing: () => setStatus('capturing'),
    shareImage,
  };
}
