import { isOpen, isUpcoming } from '@zoneahead/core/trips/tripStatus';
import { useMinute } from '../../hooks/useMinute';
import Pill from '../common/Pill';

const LOOKS = {
  planned: { label: 'Planned', icon: 'bookmark', tone: 'info' },
  driving: {
    label: 'Driving',
    icon: 'navigation-variant',
    tone: 'good',
    solid: true,
  },
  completed: { label: 'Completed', icon: 'check', tone: 'good' },
  cancelled: { label: 'Cancelled', icon: 'close', tone: 'neutral' },
};
const MISSED = { label: 'Not started', icon: 'clock-outline', tone: 'neutral' };

export default function TripStatusPill({ trip, style }) {
  const isMissed = !isUpcoming(trip, useMinute()) && isOpen(trip);
  return <Pill style={style} {...(isMissed ? MISSED : LOOKS[trip.status])} />;
}
