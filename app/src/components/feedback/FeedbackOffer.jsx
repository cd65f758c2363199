import { useFeedbackOffer } from '../../hooks/useFeedback';
import FeedbackSheet from './FeedbackSheet';

/** Opens the feedback sheet unasked when it is due, and never in a drive. */
export default function FeedbackOffer() {
  const { isOffered, dismiss } = useFeedbackOffer();
  return isOffered ? <FeedbackSheet onClose={dismiss} /> : null;
}
