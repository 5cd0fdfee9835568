import AppText from '../../components/display/AppText';
import TaskProgress from '../../components/display/TaskProgress';
import DialogFrame from '../../components/overlays/DialogFrame';
import { useHardwareBack } from '../../components/overlays/useHardwareBack';
import type { RestoreProgress } from '../../store/storageSlice';

const STAGE_LABELS = {
  reading: 'Checking the backup',
  writing: 'Restoring your data',
};

/** Blocks the app while it is mounted, because a restore would discard any edit. */
export default function RestoreProgressOverlay({
  stage,
  ratio,
}: RestoreProgress) {
  useHardwareBack(() => undefined);

  return (
    <DialogFrame role="alertdialog" aria-label={STAGE_LABELS[stage]}>
      <AppText role="heading" variant="section">
        Please wait
      </AppText>
      <TaskProgress label={STAGE_LABELS[stage]} ratio={ratio} />
    </DialogFrame>
  );
}
