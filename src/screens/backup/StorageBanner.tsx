import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import Touchable from '../../components/controls/Touchable';
import AppIcon from '../../components/display/AppIcon';
import AppText from '../../components/display/AppText';
import { PAGE_GUTTER, sizes, spacing } from '../../theme/tokens';
import type { StorageNotice } from './useStorageNotice';

/** The banner cannot scroll away, so it must leave room for the page. */
const MAX_TEXT_SCALE = 1.3;

export default function StorageBanner({
  title,
  message,
  action,
}: StorageNotice) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Bar style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <Content>
        <AppIcon icon={TriangleAlert} color={colors.error} />
        <Texts accessible role="alert">
          <AppText variant="control" font="semibold" maxScale={MAX_TEXT_SCALE}>
            {title}
          </AppText>
          <AppText
            variant="secondary"
            color="onSurfaceVariant"
            maxScale={MAX_TEXT_SCALE}
          >
            {message}
          </AppText>
        </Texts>
        {action && (
          <Action label={action.label} onPress={action.run}>
            <AppText
              variant="control"
              font="semibold"
              color="primary"
              maxScale={MAX_TEXT_SCALE}
            >
              {action.label}
            </AppText>
          </Action>
        )}
      </Content>
    </Bar>
  );
}

const Bar = styled.View`
  align-items: center;
  border-bottom-width: ${sizes.border}px;
  border-color: ${({ theme }) => theme.colors.outlineVariant};
  background-color: ${({ theme }) => theme.colors.surfaceOpaque};
`;

const Content = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  width: 100%;
  max-width: ${sizes.maxContentWidth}px;
  padding: ${spacing.md}px ${PAGE_GUTTER}px;
`;

const Texts = styled.View`
  flex: 1;
`;

const Action = styled(Touchable)`
  align-items: center;
  justify-content: center;
`;
