export default function DriveOverlay() {
  return null;
}
