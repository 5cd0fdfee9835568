import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import AppText from '../../../components/display/AppText';
import IconTile from '../../../components/display/IconTile';
import { sizes, spacing } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';

/** Narrower than this at a font scale of 1, the texts push `trailing` onto its own line. */
const MIN_TEXTS_WIDTH = 110;

interface PreviewRowProps {
  title: string;
  details: string;
  icon: LucideIcon;
  color: string;
  trailing?: ReactNode;
}

/** A record as it will be imported. */
export default function PreviewRow({
  title,
  details,
  icon,
  color,
  trailing,
}: PreviewRowProps) {
  const { isSingleColumn } = useLayout();
  return (
    <Row accessible>
      {!isSingleColumn && <IconTile icon={icon} color={color} />}
      <Texts>
        <AppText variant="itemTitle" font="medium" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {details}
        </AppText>
      </Texts>
      {trailing}
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  align-content: center;
  justify-content: flex-end;
  column-gap: ${spacing.md}px;
  min-height: ${sizes.row}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
`;

const Texts = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: ${({ theme }) => MIN_TEXTS_WIDTH * theme.fontScale}px;
`;
