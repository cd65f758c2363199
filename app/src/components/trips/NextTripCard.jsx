import { useSavedTrips } from '../../hooks/useSavedTrips';
import Section from '../layout/Section';
import TripCard from './TripCard';

export default function NextTripCard() {
  const [trip] = useSavedTrips().upcoming;
  return trip ? (
    <Section title="Next trip">
      <TripCard trip={trip} />
    </Section>
  ) : null;
}
