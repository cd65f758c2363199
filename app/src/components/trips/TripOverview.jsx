import { formatPence } from '@zoneahead/core/format/amounts';
import { hasUnpricedFees } from '@zoneahead/core/trips/crossings';
import { isOpen } from '@zoneahead/core/trips/tripStatus';
import { space } from '../../config/tokens';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import Words from '../common/Words';
import VehicleSwitch from '../garage/VehicleSwitch';
import Column from '../layout/Column';
import NavyHero from '../layout/NavyHero';
import Row from '../layout/Row';
import DepartureSwitch from './DepartureSwitch';
import { describeLength, nameFees } from './tripWording';

function nameFigure(trip, isChanging) {
  if (isChanging) return 'Updating…';
  return trip.prohibited.length
    ? 'Estimate, before any penalty'
    : 'Zone charge estimate';
}

/** The answer at a glance: where, when, how far and how much. */
export default function TripOverview({ trip, vehicle, isChanging, onChange }) {
  const styles = useSheet();
  const { onHero, onHeroMuted } = usePalette();
  return (
    <NavyHero isCard style={styles.card}>
      <Column gap="xs">
        <Words kind="largeTitle" role="heading" aria-level={2} color={onHero}>
          {trip.origin.label} to {trip.destination.label}
        </Words>
        <Row wrap spread gap={null} style={styles.facts}>
          <DepartureSwitch
            trip={trip}
            color={onHero}
            onChange={
              trip.status === 'planned' && (departAt => onChange({ departAt }))
            }
          />
          <Words color={onHeroMuted}>{describeLength(trip)}</Words>
        </Row>
      </Column>
      <Row wrap spread gap="xs" style={styles.price}>
        <Column accessible gap={null} style={styles.figure}>
          <Words
            kind="figure"
            color={onHero}
            style={isChanging && styles.stale}
          >
            {formatPence(trip.totalPence)}
            {hasUnpricedFees(trip) && (
              <Words
                kind="largeTitle"
                color={onHero}
              >{` + ${nameFees(trip)}`}</Words>
            )}
          </Words>
          <Words kind="detail" color={onHeroMuted}>
            {nameFigure(trip, isChanging)}
          </Words>
        </Column>
        <VehicleSwitch
          vehicle={vehicle}
          plateSize={13}
          color={onHero}
          onChange={isOpen(trip) && (vehicleId => onChange({ vehicleId }))}
        />
      </Row>
    </NavyHero>
  );
}

const useSheet = themedSheet(palette => ({
  card: { gap: space.md },
  price: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.heroLine,
  },
  figure: { flexShrink: 1 },
  facts: { columnGap: space.sm },
  stale: { opacity: 0.5 },
}));
