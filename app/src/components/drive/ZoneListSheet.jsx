import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatMetres } from '@zoneahead/core/format/amounts';
import { NEARBY_M } from '@zoneahead/core/zones/zonesAround';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import Sheet from '../layout/Sheet';
import ZoneRow from '../zones/ZoneRow';
import ZoneSheet from '../zones/ZoneSheet';

/** Lists `{ zone, distanceM }` rows, each of which opens the zone's details. */
export default function ZoneListSheet({ title, rows, vehicle, onClose }) {
  const navigation = useNavigation();
  const [opened, setOpened] = useState(null);
  if (opened) {
    return (
      <ZoneSheet
        zone={opened}
        vehicle={vehicle}
        onClose={() => setOpened(null)}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {rows.length ? (
        <RowGroup>
          {rows.map(({ zone, distanceM }) => (
            <ZoneRow
              key={zone.id}
              zone={zone}
              vehicle={vehicle}
              distanceM={distanceM}
              onPress={() => setOpened(zone)}
            />
          ))}
        </RowGroup>
      ) : (
        <Notice
          icon="check-circle"
          title={`No zones within ${formatMetres(NEARBY_M)}`}
          message="Tolls and airport drop-off fees are not covered."
        />
      )}
      <ActionButton
        label="All UK zones"
        icon="format-list-bulleted"
        look="tonal"
        onPress={() => {
          onClose();
          navigation.navigate('ZoneDirectory');
        }}
      />
    </Sheet>
  );
}
