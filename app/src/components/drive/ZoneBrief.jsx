import { StyleSheet } from 'react-native';
import { assessZone } from '@zoneahead/core/zones/assessZone';
import { hoursLines } from '@zoneahead/core/zones/hoursWording';
import { space } from '../../config/tokens';
import { useMinute } from '../../hooks/useMinute';
import Glyph from '../common/Glyph';
import RowGroup from '../common/RowGroup';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';
import ZoneRow from '../zones/ZoneRow';

/** A zone's row, with its hours, its main rule and why it does or doesn't apply. */
export default function ZoneBrief({ zone, vehicle, onPress }) {
  const points = {
    'clock-outline': hoursLines(zone).join('\n'),
    'information-outline': zone.restrictions[0] ?? zone.notes,
    'car-outline': assessZone(zone, vehicle, useMinute()).reason,
  };
  return (
    <RowGroup>
      <ZoneRow zone={zone} vehicle={vehicle} onPress={onPress} />
      <Column gap="sm" style={styles.points}>
        {Object.entries(points)
          .filter(([, text]) => text)
          .map(([icon, text]) => (
            <Row key={icon} gap="sm" style={styles.point}>
              <Glyph name={icon} size={18} />
              <Column fill>
                <Words kind="detail">{text}</Words>
              </Column>
            </Row>
          ))}
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  points: { paddingVertical: space.md },
  point: { alignItems: 'flex-start' },
});
