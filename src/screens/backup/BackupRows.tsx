export default function BackupRows() {
  return null;
}
