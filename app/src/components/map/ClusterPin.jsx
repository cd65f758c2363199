import { StyleSheet, View } from 'react-native';
import { radius } from '../../config/tokens';
import { usePalette } from '../../hooks/usePalette';
import Words from '../common/Words';
import ZoneRoundel from '../common/ZoneRoundel';
import { OUTCOME_LOOKS } from '../zones/outcomeLooks';

/** One zone's roundel, or a count, in the colour of the worst outcome. */
export default function ClusterPin({ zones, outcome }) {
  const { solid, onSolid } = usePalette()[OUTCOME_LOOKS[outcome].tone];
  return (
    <View style={[styles.halo, { backgroundColor: `${solid}55` }]}>
      {zones.length === 1 ? (
        <ZoneRoundel type={zones[0].type} size={32} />
      ) : (
        <View style={[styles.halo, styles.count, { backgroundColor: solid }]}>
          <Words kind="title" color={onSolid} allowFontScaling={false}>
            {zones.length}
          </Words>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  count: { width: 32, height: 32 },
});
