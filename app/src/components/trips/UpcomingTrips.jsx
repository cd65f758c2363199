import { useNavigation } from '@react-navigation/native';
import { useSavedTrips } from '../../hooks/useSavedTrips';
import ActionButton from '../common/ActionButton';
import MenuRow from '../common/MenuRow';
import RowGroup from '../common/RowGroup';
import Section from '../layout/Section';
import TripCard from './TripCard';

const MOST_SHOWN = 3;

export const NO_UPCOMING_TRIPS = {
  icon: 'bookmark-outline',
  title: 'No trips coming up',
  message: 'Save a trip and we remind you when it is time to leave.',
};

export default function UpcomingTrips() {
  const navigation = useNavigation();
  const { upcoming, past } = useSavedTrips();
  const { icon, title, message } = NO_UPCOMING_TRIPS;
  return (
    <Section
      title="Saved trips"
      trailing={
        upcoming.length + past.length > 0 && (
          <ActionButton
            label="See all"
            aria-label="See all saved trips"
            look="plain"
            scale="small"
            onPress={() => navigation.navigate('SavedTrips')}
          />
        )
      }
    >
      {upcoming.slice(0, MOST_SHOWN).map(trip => (
        <TripCard key={trip.id} trip={trip} />
      ))}
      {upcoming.length === 0 && (
        <RowGroup>
          <MenuRow icon={icon} title={title} detail={message} />
        </RowGroup>
      )}
    </Section>
  );
}
