import { isMissed } from '@zoneahead/core/trips/tripStatus';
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
  const look = isMissed(trip, useMinute()) ? MISSED : LOOKS[trip.status];
  return <Pill style={style} {...look} />;
}
