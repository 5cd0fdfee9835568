export default function RestoreBackupButton() {
  return null;
}
