import styled, { useTheme } from 'styled-components/native';
import AppText from '../../components/display/AppText';
import ProgressBar from '../../components/display/ProgressBar';
import DialogFrame from '../../components/overlays/DialogFrame';
import { useHardwareBack } from '../../components/overlays/useHardwareBack';
import type { RestoreProgress } from '../../store/storageSlice';
import { spacing } from '../../theme/tokens';

const TITLES = {
  reading: 'Checking the backup',
  writing: 'Restoring your data',
};

/** Blocks the app while it is mounted, because a restore would discard any edit. */
export default function RestoreProgressOverlay({
  stage,
  fraction,
}: RestoreProgress) {
  const { colors } = useTheme();
  useHardwareBack(() => undefined);

  const percent = Math.floor(fraction * 100);
  return (
    <DialogFrame role="alertdialog" aria-label={TITLES[stage]}>
      <AppText role="heading" variant="section">
        {TITLES[stage]}
      </AppText>
      <Progress
        accessible
        role="progressbar"
        aria-label={TITLES[stage]}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <ProgressBar ratio={fraction} color={colors.primary} />
        <AppText variant="secondary" color="onSurfaceVariant" isTabular>
          {percent}% done
        </AppText>
      </Progress>
    </DialogFrame>
  );
}

const Progress = styled.View`
  gap: ${spacing.sm}px;
`;
