import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import Touchable from '../../../components/controls/Touchable';
import { glassSurface } from '../../../components/layout/Card';
import { useCardColumns } from '../../../components/layout/useCardColumns';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import type { CategoryOverview } from '../../../domain/budget/overview';
import { CARD_GAP, spacing } from '../../../theme/tokens';
import { getExcess } from '../../../utils/excess';
import { formatCount } from '../../../utils/text';
import CategoryFigures from './CategoryFigures';

/** One row of the category grid. */
export default function CategoryTileRow({
  categories,
}: {
  categories: readonly CategoryOverview[];
}) {
  const navigation = useNavigation();
  const { format } = useMoneyFormat();
  const { cardWidth } = useCardColumns();

  function describeCategory(category: CategoryOverview): string {
    const { name, spent, planned, itemCount } = category;
    const excess = getExcess(spent, planned);
    const warning = excess > 0 ? `, over by ${format(excess)}` : '';
    return `${name}: ${format(spent)} of ${format(planned)} planned, ${formatCount(itemCount, 'item')}${warning}`;
  }

  return (
    <Row>
      {categories.map(category => (
        <Tile
          key={category.id}
          label={describeCategory(category)}
          style={{ width: cardWidth }}
          onPress={() =>
            navigation.navigate('BudgetCategory', { categoryId: category.id })
          }
        >
          <CategoryFigures category={category} cardWidth={cardWidth} />
        </Tile>
      ))}
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
  justify-content: space-between;
  padding-bottom: ${CARD_GAP}px;
`;

const Tile = styled(Touchable)`
  ${glassSurface}
  padding: ${spacing.md + spacing.xxs}px ${spacing.lg}px;
`;
