import styled from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import FittedText from '../../../components/display/FittedText';
import Card from '../../../components/layout/Card';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { spacing } from '../../../theme/tokens';

const SAMPLE_AMOUNT = 123_450;
/** The sample does not scroll, so it must leave room for the list at large text sizes. */
const MAX_CAPTION_SCALE = 1.2;

export default function CurrencySample() {
  const { format } = useMoneyFormat();
  return (
    <Panel aria-live="polite">
      <FittedText variant="pageTitle" align="center">
        {format(SAMPLE_AMOUNT)}
      </FittedText>
      <AppText
        variant="secondary"
        color="onSurfaceVariant"
        align="center"
        maxScale={MAX_CAPTION_SCALE}
      >
        Only the symbol changes. Amounts are not converted.
      </AppText>
    </Panel>
  );
}

const Panel = styled(Card)`
  gap: ${spacing.xxs}px;
  padding: ${spacing.md}px ${spacing.lg}px;
`;
