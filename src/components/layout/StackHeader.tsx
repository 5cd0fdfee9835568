import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import { MAX_CHROME_SCALE } from '../../theme/typography';
import IconButton from '../controls/IconButton';
import AppText from '../display/AppText';

/** The header of a pushed screen: Back, an optional title, and `children` as its actions. */
export default function StackHeader({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  const navigation = useNavigation();
  return (
    <Bar>
      <IconButton
        label="Back"
        icon={ArrowLeft}
        color="onSurface"
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <Title
          role="heading"
          variant="section"
          numberOfLines={2}
          maxScale={MAX_CHROME_SCALE}
        >
          {title}
        </Title>
      )}
      <Actions $hasTitle={title !== undefined}>{children}</Actions>
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  padding: ${spacing.sm}px;
`;

const Title = styled(AppText)`
  flex-shrink: 1;
`;

// Beside a title the actions are icons, which keep their size; without one they may fill the bar.
const Actions = styled.View<{ $hasTitle: boolean }>`
  flex-grow: 1;
  flex-shrink: ${({ $hasTitle }) => ($hasTitle ? 0 : 1)};
  flex-direction: row;
  align-items: center;
  justify-content: flex-end;
`;
