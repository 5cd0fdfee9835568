import type { ColorToken } from '../../../theme/palettes';
import type { MinorUnits } from '../../../utils/money';

export function getRemainingColor(remaining: MinorUnits): ColorToken {
  if (remaining === 0) {
    return 'onSurface';
  }
  return remaining > 0 ? 'success' : 'error';
}
