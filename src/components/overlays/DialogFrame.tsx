import type { ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { withOpacity } from '../../theme/theme';
import {
  opacities,
  radius,
  SCRIM_COLOR,
  sizes,
  spacing,
} from '../../theme/tokens';
import Reveal from './Reveal';

const REVEAL_STYLE = {
  width: '100%',
  maxWidth: sizes.maxDialogWidth,
  flexShrink: 1,
} as const;

/** A scrim that blocks touches, with a centred panel. The props go to the panel. */
export default function DialogFrame(panelProps: ViewProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Scrim
      style={{
        paddingTop: top + spacing.xxl,
        paddingBottom: bottom + spacing.xxl,
      }}
    >
      <Reveal style={REVEAL_STYLE}>
        <Panel collapsable={false} {...panelProps} />
      </Reveal>
    </Scrim>
  );
}

const Scrim = styled.View`
  position: absolute;
  inset: 0;
  align-items: center;
  justify-content: center;
  padding-left: ${spacing.xxl}px;
  padding-right: ${spacing.xxl}px;
  background-color: ${withOpacity(SCRIM_COLOR, opacities.scrim)};
`;

const Panel = styled.View`
  flex-shrink: 1;
  gap: ${spacing.xl}px;
  padding: ${spacing.xxl}px;
  border-radius: ${radius.sheet}px;
  border-width: ${sizes.border}px;
  border-color: ${({ theme }) => theme.colors.outlineVariant};
  background-color: ${({ theme }) => theme.colors.surfaceOpaque};
`;
