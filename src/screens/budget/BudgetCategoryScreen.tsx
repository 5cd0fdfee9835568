import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo } from 'react';
import styled from 'styled-components/native';
import IconButton from '../../components/controls/IconButton';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import StackHeader from '../../components/layout/StackHeader';
import { useOverlays } from '../../components/overlays/OverlayContext';
import type { ScreenProps } from '../../navigation/routes';
import { CARD_GAP, PAGE_GUTTER } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { findRecord } from '../../utils/records';
import EditCategorySheet from './item/EditCategorySheet';
import ItemSheet from './item/ItemSheet';
import { useProjectOverview } from './useProjectOverview';
import BudgetList from './views/BudgetList';
import CategoryFigures from './views/CategoryFigures';

export default function BudgetCategoryScreen({
  navigation,
  route,
}: ScreenProps<'BudgetCategory'>) {
  const { openSheet } = useOverlays();
  const { contentWidth, bottomClearance } = useLayout();
  const projectCategories = useProjectOverview()?.categories ?? [];
  const category = findRecord(projectCategories, route.params.categoryId);
  const categories = useMemo(() => (category ? [category] : []), [category]);
  const isDeleted = category === undefined;

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  if (isDeleted) {
    return <Screen />;
  }
  return (
    <Screen>
      <StackHeader title="Category">
        <IconButton
          label="Edit category"
          icon={Pencil}
          onPress={() =>
            openSheet(
              <EditCategorySheet
                category={category}
                projectCategories={projectCategories}
              />,
            )
          }
        />
        <IconButton
          label="Add item to category"
          icon={Plus}
          color="primary"
          onPress={() =>
            openSheet(
              <ItemSheet
                projectId={category.projectId}
                categoryId={category.id}
              />,
            )
          }
        />
      </StackHeader>
      <BudgetList
        projectId={category.projectId}
        categoryId={category.id}
        categories={categories}
        viewMode="table"
        bottomPadding={bottomClearance}
      >
        <FiguresCard>
          <CategoryFigures
            category={category}
            cardWidth={contentWidth}
            isHeading
          />
        </FiguresCard>
      </BudgetList>
    </Screen>
  );
}

const FiguresCard = styled(Card)`
  margin: 0 ${PAGE_GUTTER}px ${CARD_GAP}px;
`;
