import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../config/tokens';
import { useDevice } from '../../hooks/useDevice';
import { useFootRoom } from '../../hooks/useFootRoom';
import { usePointLabel } from '../../hooks/usePlaceSearch';
import ActionButton from '../common/ActionButton';
import Words from '../common/Words';
import Column from '../layout/Column';
import PlacePin from './PlacePin';

const WHOLE_UK = { lat: 54.2, lng: -3, zoom: 5.5 };
const TOWN_ZOOM = 13;

const pinAt = point => ({
  ...point,
  id: 'chosen',
  label: 'Chosen point',
  anchor: 'bottom',
  view: <PlacePin />,
});

export default function PointPicker({ near, onPick }) {
  const { MapCanvas } = useDevice();
  const [point, setPoint] = useState(null);
  const markers = useMemo(() => (point ? [pinAt(point)] : []), [point]);
  const labelling = usePointLabel(onPick);
  return (
    <>
      <MapCanvas
        label="Map for choosing a point"
        style={styles.map}
        initialCamera={near ? { ...near, zoom: TOWN_ZOOM } : WHOLE_UK}
        markers={markers}
        onPress={setPoint}
      />
      <Column style={[styles.footer, { paddingBottom: useFootRoom() }]}>
        <Words centred muted>
          {point ? 'Tap again to move the pin.' : 'Tap the map to drop a pin.'}
        </Words>
        <ActionButton
          label="Use this point"
          disabled={!point}
          isBusy={labelling.isBusy}
          onPress={() => labelling.run(point)}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  footer: { padding: space.lg, paddingTop: space.md },
});
