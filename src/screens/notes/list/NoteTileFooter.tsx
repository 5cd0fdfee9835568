import { memo } from 'react';
import styled from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import ColorDot from '../../../components/display/ColorDot';
import { spacing } from '../../../theme/tokens';

interface NoteTileFooterProps {
  categoryName: string | undefined;
  categoryColor: string | undefined;
  dateText: string;
}

function NoteTileFooter({
  categoryName,
  categoryColor,
  dateText,
}: NoteTileFooterProps) {
  return (
    <Footer>
      {categoryColor !== undefined && (
        <Category>
          <ColorDot color={categoryColor} />
          <CategoryName
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={2}
          >
            {categoryName}
          </CategoryName>
        </Category>
      )}
      <AppText variant="caption" color="onSurfaceVariant">
        {dateText}
      </AppText>
    </Footer>
  );
}

export default memo(NoteTileFooter);

const Footer = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: ${spacing.sm}px;
  row-gap: ${spacing.xs}px;
  padding-top: ${spacing.xxs}px;
`;

const Category = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm - spacing.xxs}px;
  max-width: 100%;
`;

const CategoryName = styled(AppText)`
  flex-shrink: 1;
`;
