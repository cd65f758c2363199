import { useState } from 'react';
import { View } from 'react-native';
import { describeAround } from '@zoneahead/core/zones/describeAround';
import { useMinute } from '../../hooks/useMinute';
import { useZoneDownload, useZones } from '../../hooks/useZones';
import { useZonesHere } from '../../hooks/useZonesHere';
import MenuRow from '../common/MenuRow';
import ZoneRoundel from '../common/ZoneRoundel';
import ZoneListSheet from './ZoneListSheet';

const TITLE = 'Zones here and nearby';

/** What applies where the driver has arrived: one row, opening a sheet. */
export default function ZonesHere({ vehicle }) {
  const { isLoaded } = useZones();
  const download = useZoneDownload();
  const rows = useZonesHere();
  const now = useMinute();
  const [isOpen, setIsOpen] = useState(false);
  if (!isLoaded) {
    return (
      <MenuRow
        icon="download"
        tone="caution"
        title="The zones haven't downloaded yet"
        detail={download.isBusy ? 'Downloading…' : 'Tap to try again'}
        onPress={() => download.run()}
      />
    );
  }
  if (!rows) {
    return (
      <MenuRow
        icon="crosshairs"
        title="Waiting for your position"
        detail="Check that location is switched on"
      />
    );
  }

  const { zone, title, detail } = describeAround(rows, vehicle, now);
  return (
    <View role="group" aria-label={TITLE}>
      <MenuRow
        icon="check-circle"
        leading={zone && <ZoneRoundel type={zone.type} size={44} />}
        title={title}
        detail={detail}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ZoneListSheet
          title={TITLE}
          rows={rows}
          vehicle={vehicle}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
