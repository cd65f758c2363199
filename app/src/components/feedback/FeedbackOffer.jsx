export default function FeedbackOffer() {
  return null;
}
