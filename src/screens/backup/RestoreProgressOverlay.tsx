import { useTheme } from 'styled-components/native';
import AppText from '../../components/display/AppText';
import ProgressBar from '../../components/display/ProgressBar';
import DialogFrame from '../../components/overlays/DialogFrame';
import { useHardwareBack } from '../../components/overlays/useHardwareBack';
import type { RestoreProgress } from '../../store/storageSlice';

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
    <DialogFrame
      accessible
      role="progressbar"
      aria-label={TITLES[stage]}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <AppText variant="section">{TITLES[stage]}</AppText>
      <ProgressBar ratio={fraction} color={colors.primary} />
      <AppText color="onSurfaceVariant" isTabular>
        {percent}% done
      </AppText>
    </DialogFrame>
  );
}
