import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { countOf, formatMetres } from '@zoneahead/core/format/amounts';
import { NEARBY_M } from '@zoneahead/core/zones/zonesAround';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import Section from '../layout/Section';
import Sheet from '../layout/Sheet';
import ZoneRow from '../zones/ZoneRow';
import ZoneSheet from '../zones/ZoneSheet';
import ZoneBrief from './ZoneBrief';

/** Lists `{ zone, isInside, distanceM }` rows; each opens the zone's details. */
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
  const here = rows.filter(({ isInside }) => isInside);
  const nearby = rows.filter(({ isInside }) => !isInside);
  const shown = zone => ({ zone, vehicle, onPress: () => setOpened(zone) });
  return (
    <Sheet title={title} onClose={onClose}>
      {here.length > 0 && (
        <Section title={`Inside ${countOf(here.length, 'zone')}`}>
          {here.map(({ zone }) => (
            <ZoneBrief key={zone.id} {...shown(zone)} />
          ))}
        </Section>
      )}
      {nearby.length > 0 && (
        <Section title="Nearby">
          <RowGroup>
            {nearby.map(({ zone, distanceM }) => (
              <ZoneRow key={zone.id} distanceM={distanceM} {...shown(zone)} />
            ))}
          </RowGroup>
        </Section>
      )}
      {rows.length === 0 && (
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
