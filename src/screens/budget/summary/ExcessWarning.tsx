import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Callout from '../../../components/display/Callout';
import FittedText from '../../../components/display/FittedText';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { iconSizes, spacing } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import type { MinorUnits } from '../../../utils/money';

/** The width of a Callout that its padding and icon take. */
const CALLOUT_INSET = 2 * spacing.md + iconSizes.small + spacing.sm;

interface ExcessWarningProps {
  label: string;
  excess: MinorUnits;
}

export default function ExcessWarning({ label, excess }: ExcessWarningProps) {
  const { format } = useMoneyFormat();
  const width = useLayout().contentWidth - CALLOUT_INSET;
  return (
    <Callout icon={TriangleAlert} isWarning>
      {label}{' '}
      <FittedText
        variant="secondary"
        font="semibold"
        color="error"
        width={width}
      >
        {format(excess)}
      </FittedText>
    </Callout>
  );
}
