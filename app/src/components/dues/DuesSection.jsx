export default function DuesSection() {
  return null;
}
