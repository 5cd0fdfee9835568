import { useEffect, useState } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useOverlayStore } from './OverlayContext';

/** Covers the second tap of a slow double tap, and the opening animation of a sheet. */
const BLOCK_DURATION_MS = 400;

/**
 * Absorbs touches briefly after a sheet, a dialog or Undo has put another control under the
 * finger. The second tap of a double tap would otherwise operate that control.
 */
export default function TouchBlocker() {
  const requestCount = useStore(
    useOverlayStore(),
    state => state.touchBlockRequestCount,
  );
  const [expiredCount, setExpiredCount] = useState(requestCount);
  const isActive = requestCount !== expiredCount;

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const timer = setTimeout(
      () => setExpiredCount(requestCount),
      BLOCK_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isActive, requestCount]);

  return isActive ? <Layer aria-hidden collapsable={false} /> : null;
}

const Layer = styled.View`
  position: absolute;
  inset: 0;
`;
