import styled, { useTheme } from 'styled-components/native';
import AppText from '../../components/display/AppText';
import ProgressBar from '../../components/display/ProgressBar';
import Reveal from '../../components/overlays/Reveal';
import { useHardwareBack } from '../../components/overlays/useHardwareBack';
import type { RestoreProgress } from '../../store/storageSlice';
import { withOpacity } from '../../theme/theme';
import {
  opacities,
  radius,
  SCRIM_COLOR,
  sizes,
  spacing,
} from '../../theme/tokens';

const TITLES = {
  reading: 'Checking the backup',
  writing: 'Restoring your data',
};
const REVEAL_STYLE = { width: '100%', maxWidth: sizes.maxDialogWidth } as const;

/** Blocks the app while it is mounted, because a restore would discard any edit. */
export default function RestoreProgressOverlay({
  stage,
  fraction,
}: RestoreProgress) {
  const { colors } = useTheme();
  useHardwareBack(() => undefined);

  const title = TITLES[stage];
  const percent = Math.floor(fraction * 100);
  return (
    <Scrim>
      <Reveal style={REVEAL_STYLE}>
        <Panel
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <AppText variant="section">{title}</AppText>
          <ProgressBar ratio={fraction} color={colors.primary} />
          <AppText variant="secondary" color="onSurfaceVariant" isTabular>
            {percent}%
          </AppText>
        </Panel>
      </Reveal>
    </Scrim>
  );
}

const Scrim = styled.View`
  position: absolute;
  inset: 0;
  align-items: center;
  justify-content: center;
  padding: ${spacing.xxl}px;
  background-color: ${withOpacity(SCRIM_COLOR, opacities.scrim)};
`;

const Panel = styled.View`
  gap: ${spacing.md}px;
  padding: ${spacing.xxl}px;
  border-radius: ${radius.sheet}px;
  border-width: ${sizes.border}px;
  border-color: ${({ theme }) => theme.colors.outlineVariant};
  background-color: ${({ theme }) => theme.colors.surfaceOpaque};
`;
