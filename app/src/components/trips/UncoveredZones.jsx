import { useMemo, useState } from 'react';
import { uncoveredZonesNear } from '@zoneahead/core/trips/uncoveredZones';
import { useZones } from '../../hooks/useZones';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import Row from '../layout/Row';
import ZoneSheet from '../zones/ZoneSheet';

/** Warns of the schemes by a route that its total cannot include. */
export default function UncoveredZones({ trip, vehicle }) {
  const { zones } = useZones();
  const [opened, setOpened] = useState(null);
  const near = useMemo(
    () => uncoveredZonesNear(trip, zones, vehicle),
    [trip, zones, vehicle],
  );
  return (
    <>
      {near.map(zone => (
        <Notice
          key={zone.id}
          tone="caution"
          title={`Watch for signs: ${zone.name}`}
          message={`Your route passes close by. We don't have the boundary, so we can't tell if you would be ${zone.prohibits ? 'fined' : 'charged'}.`}
        >
          <Row>
            <ActionButton
              label="See the rules"
              scale="small"
              onPress={() => setOpened(zone)}
            />
          </Row>
        </Notice>
      ))}
      {opened && (
        <ZoneSheet
          zone={opened}
          vehicle={vehicle}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
