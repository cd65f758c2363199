export default function NextTripCard() {
  return null;
}
