import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { byUrgency } from '@zoneahead/core/vehicles/deadlines';
import SyncNotices from '../../components/common/SyncNotices';
import DuesSection from '../../components/dues/DuesSection';
import EmptyGarage from '../../components/garage/EmptyGarage';
import VehicleFeed from '../../components/garage/VehicleFeed';
import DeadlineCard from '../../components/home/DeadlineCard';
import Shortcuts from '../../components/home/Shortcuts';
import Welcome from '../../components/home/Welcome';
import Column from '../../components/layout/Column';
import NavyStatusBar from '../../components/layout/NavyStatusBar';
import Page from '../../components/layout/Page';
import Section from '../../components/layout/Section';
import NextTripCard from '../../components/trips/NextTripCard';
import { space } from '../../config/tokens';
import { useGarage } from '../../hooks/useGarage';
import { useToday } from '../../hooks/useToday';

export default function Dashboard() {
  const { vehicles } = useGarage();
  const today = useToday();
  const cards = useMemo(() => byUrgency(vehicles, today), [vehicles, today]);
  return (
    <Page fixed>
      <NavyStatusBar />
      <VehicleFeed
        data={cards}
        keyExtractor={card => card.vehicle.id}
        renderCard={card => <DeadlineCard {...card} />}
        empty={<EmptyGarage title="No vehicles yet" />}
        ListHeaderComponent={
          <>
            <Welcome mostUrgent={cards[0]} />
            <Column gap="xl" style={styles.underHero}>
              <SyncNotices />
              <DuesSection />
              <Shortcuts />
              <NextTripCard />
              {cards.length > 0 && <Section title="Your deadlines" />}
            </Column>
          </>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  underHero: { padding: space.lg, paddingBottom: space.md },
});
