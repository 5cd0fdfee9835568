import { useState } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useMoneyFormat } from '../../context/MoneyFormatContext';
import { withOpacity } from '../../theme/theme';
import { CARD_INSET, opacities, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import AppText from '../display/AppText';
import ColorDot from '../display/ColorDot';
import PairedBarRow, { type BarPair } from './PairedBarRow';

interface PairedBarChartProps {
  title: string;
  pairs: readonly BarPair[];
  /** Names `amount` in the legend: "Actual". */
  amountLabel: string;
  /** Names `referenceAmount` in the legend: "Planned". */
  referenceLabel: string;
}

/** A heading, a legend and two horizontal bars per pair on one scale, for a full-width `Card`. */
export default function PairedBarChart({
  title,
  pairs,
  amountLabel,
  referenceLabel,
}: PairedBarChartProps) {
  const { colors } = useTheme();
  const { format } = useMoneyFormat();
  const width = useLayout().contentWidth - 2 * CARD_INSET;
  const [selectedKey, setSelectedKey] = useState<string>();
  const maxAmount = Math.max(
    ...pairs.map(pair => Math.max(pair.amount, pair.referenceAmount)),
  );
  const legend = [
    {
      label: referenceLabel,
      color: withOpacity(colors.onSurfaceVariant, opacities.disabled),
    },
    { label: amountLabel, color: colors.primary },
  ];

  function describePair(pair: BarPair): string {
    return [
      `${pair.label}: ${amountLabel} ${format(pair.amount)}`,
      `${referenceLabel} ${format(pair.referenceAmount)}`,
      pair.warningText,
      pair.key === selectedKey && pair.detailText,
    ]
      .filter(Boolean)
      .join(', ');
  }

  return (
    <View>
      <Header>
        <Title role="heading" variant="itemTitle">
          {title}
        </Title>
        <Legend aria-hidden>
          {legend.map(({ label, color }) => (
            <LegendEntry key={label}>
              <ColorDot color={color} />
              <AppText variant="caption" color="onSurfaceVariant">
                {label}
              </AppText>
            </LegendEntry>
          ))}
        </Legend>
      </Header>
      {pairs.map(pair => (
        <PairedBarRow
          key={pair.key}
          pair={pair}
          accessibilityLabel={describePair(pair)}
          maxAmount={maxAmount}
          width={width}
          isSelected={pair.key === selectedKey}
          onPress={() =>
            setSelectedKey(pair.key === selectedKey ? undefined : pair.key)
          }
        />
      ))}
    </View>
  );
}

const Header = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  column-gap: ${spacing.sm}px;
  padding-bottom: ${spacing.sm}px;
`;

const Title = styled(AppText)`
  flex-grow: 1;
  flex-shrink: 1;
`;

const Legend = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  flex-shrink: 1;
  column-gap: ${spacing.sm}px;
`;

const LegendEntry = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
`;
