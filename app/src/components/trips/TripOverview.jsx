import { formatPence } from '@zoneahead/core/format/amounts';
import { hasUnpricedFees } from '@zoneahead/core/trips/crossings';
import { radius, space } from '../../config/tokens';
import { useMinute } from '../../hooks/useMinute';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import NumberPlate from '../common/NumberPlate';
import Pill from '../common/Pill';
import Words from '../common/Words';
import Column from '../layout/Column';
import NavyHero from '../layout/NavyHero';
import Row from '../layout/Row';
import { describeDeparture, describeLength, nameFees } from './tripWording';

/** The answer at a glance: where, when, how far and how much. */
export default function TripOverview({ trip, vehicle }) {
  const styles = useSheet();
  const { onHero, onHeroMuted } = usePalette();
  return (
    <NavyHero style={styles.card}>
      <Column gap="xs">
        <Words kind="largeTitle" role="heading" aria-level={2} color={onHero}>
          {trip.origin.label} to {trip.destination.label}
        </Words>
        <Words color={onHeroMuted}>
          {describeDeparture(trip, useMinute())} · {describeLength(trip)}
        </Words>
      </Column>
      <Row wrap spread style={styles.price}>
        <Column accessible gap={null} style={styles.figure}>
          <Words kind="figure" color={onHero}>
            {formatPence(trip.totalPence)}
            {hasUnpricedFees(trip) && (
              <Words
                kind="largeTitle"
                color={onHero}
              >{` + ${nameFees(trip)}`}</Words>
            )}
          </Words>
          <Words kind="detail" color={onHeroMuted}>
            {trip.prohibited.length
              ? 'Estimate, before any penalty'
              : 'Zone charge estimate'}
          </Words>
        </Column>
        {vehicle ? (
          <NumberPlate
            registration={vehicle.registration}
            style={styles.vehicle}
          />
        ) : (
          <Pill
            solid
            tone="caution"
            icon="car"
            label="No vehicle chosen"
            style={styles.vehicle}
          />
        )}
      </Row>
    </NavyHero>
  );
}

const useSheet = themedSheet(palette => ({
  card: {
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.lg,
    borderRadius: radius.xl,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
  price: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.heroLine,
  },
  figure: { flexShrink: 1 },
  vehicle: { alignSelf: 'center' },
}));
