import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { arrivalOf } from '@zoneahead/core/trips/timedRoute';
import { isOpen } from '@zoneahead/core/trips/tripStatus';
import IconTile from '../common/IconTile';
import Panel from '../common/Panel';
import TimelineStep from '../common/TimelineStep';
import Words from '../common/Words';
import Column from '../layout/Column';
import Section from '../layout/Section';
import { clockOnTrip } from './tripWording';
import TripZoneSheet from './TripZoneSheet';
import ZoneStep from './ZoneStep';

function PlainStep({ icon, tone, title, detail, isLast }) {
  return (
    <TimelineStep
      role="listitem"
      isLast={isLast}
      marker={<IconTile round icon={icon} tone={tone} size={40} />}
    >
      <Column gap={null}>
        <Words kind="rowTitle">{title}</Words>
        <Words muted kind="detail">
          {detail}
        </Words>
      </Column>
    </TimelineStep>
  );
}

export default function ZoneTimeline({ trip, hits, vehicle }) {
  const navigation = useNavigation();
  const [openHit, setOpenHit] = useState(null);
  const checkVehicle = () =>
    navigation.navigate('VehicleEditor', { vehicleId: vehicle.id });
  return (
    <Section title="Along the way">
      <Panel>
        <Column role="list" aria-label="Zones along the way" gap={null}>
          <PlainStep
            icon="circle-slice-8"
            title={trip.origin.label}
            detail={`Leave at ${clockOnTrip(trip.departAt, trip)}`}
          />
          {hits.map(hit => (
            <ZoneStep
              key={hit.zoneId}
              hit={hit}
              trip={trip}
              onOpen={() => setOpenHit(hit)}
              onCheckVehicle={vehicle && isOpen(trip) && checkVehicle}
            />
          ))}
          {trip.zoneHits.length === 0 && (
            <PlainStep
              icon="check"
              tone="good"
              title="No zones"
              detail="This route stays outside every zone we cover."
            />
          )}
          <PlainStep
            isLast
            icon="map-marker"
            title={trip.destination.label}
            detail={`Arrive about ${clockOnTrip(arrivalOf(trip), trip)}, without traffic`}
          />
        </Column>
      </Panel>
      {openHit && (
        <TripZoneSheet
          hit={openHit}
          vehicle={vehicle}
          onClose={() => setOpenHit(null)}
        />
      )}
    </Section>
  );
}
