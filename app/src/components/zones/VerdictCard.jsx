import { StyleSheet, View } from 'react-native';
import { vehicleName } from '@zoneahead/core/vehicles/kinds';
import { radius, space } from '../../config/tokens';
import { usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import LinkButton from '../common/LinkButton';
import NumberPlate from '../common/NumberPlate';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** The answer for this vehicle now, and the reason for it. */
export default function VerdictCard({ zone, vehicle, verdict }) {
  const palette = usePalette();
  const { solid, onSolid, soft, onSoft } = palette[verdict.tone];
  return (
    <View style={[styles.card, { backgroundColor: soft }]}>
      <Row accessible style={[styles.part, { backgroundColor: solid }]}>
        <Column fill gap={null}>
          <Words
            kind={verdict.outcome === 'charge' ? 'figure' : 'display'}
            color={onSolid}
          >
            {verdict.headline}
          </Words>
          <Words kind="strong" color={onSolid}>
            {verdict.subline}
          </Words>
        </Column>
        <View style={[styles.disc, { backgroundColor: palette.heroLine }]}>
          <Glyph name={verdict.icon} size={32} color={onSolid} />
        </View>
      </Row>
      <Column gap="sm" style={styles.part}>
        {vehicle && (
          <Row wrap gap="sm">
            <NumberPlate registration={vehicle.registration} size={13} />
            <Words kind="strong" color={onSoft} style={styles.name}>
              {vehicleName(vehicle)}
            </Words>
          </Row>
        )}
        <Words color={onSoft}>{verdict.reason}</Words>
        {verdict.isUnconfirmed && zone.checkerUrl && (
          <LinkButton look="main" label="Check it" url={zone.checkerUrl} />
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, overflow: 'hidden' },
  part: { padding: space.lg },
  disc: { padding: space.sm, borderRadius: radius.round },
  name: { flexShrink: 1 },
});
