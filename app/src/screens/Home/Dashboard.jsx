import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { byUrgency } from '@zoneahead/core/vehicles/deadlines';
import SyncNotices from '../../components/common/SyncNotices';
import Words from '../../components/common/Words';
import DuesSection from '../../components/dues/DuesSection';
import SettledDues from '../../components/dues/SettledDues';
import EmptyGarage from '../../components/garage/EmptyGarage';
import VehicleFeed from '../../components/garage/VehicleFeed';
import DeadlineCard from '../../components/home/DeadlineCard';
import NextTrip from '../../components/home/NextTrip';
import Welcome from '../../components/home/Welcome';
import Column from '../../components/layout/Column';
import NavyStatusBar from '../../components/layout/NavyStatusBar';
import Page from '../../components/layout/Page';
import { space } from '../../config/tokens';
import { useGarage } from '../../hooks/useGarage';
import { useToday } from '../../hooks/useToday';

// With this many vehicles the cards close up, to fit on the first screen.
const DENSE_FROM = 3;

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
        renderCard={card => (
          <DeadlineCard isDense={cards.length >= DENSE_FROM} {...card} />
        )}
        empty={<EmptyGarage title="No vehicles yet" />}
        ListFooterComponent={
          <Column style={styles.foot}>
            <SettledDues />
          </Column>
        }
        ListHeaderComponent={
          <>
            <Welcome mostUrgent={cards[0]} />
            <Column gap="sm" style={styles.underHero}>
              <SyncNotices />
              <DuesSection />
              <NextTrip invites={cards.length > 0} />
              {cards.length > 0 && (
                <Words
                  kind="title"
                  role="heading"
                  aria-level={2}
                  style={styles.heading}
                >
                  Your deadlines
                </Words>
              )}
            </Column>
          </>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  underHero: {
    padding: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  heading: { marginTop: space.xs },
  foot: { paddingHorizontal: space.lg },
});
