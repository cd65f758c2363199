export default function DriveShortcut() {
  return null;
}
