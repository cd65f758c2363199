import { StyleSheet } from 'react-native';
import { formatMetres, formatPence } from '@zoneahead/core/format/amounts';
import { describeStatus } from '@zoneahead/core/zones/hoursWording';
import { space } from '../../config/tokens';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useMinute } from '../../hooks/useMinute';
import MenuRow from '../common/MenuRow';
import Pill from '../common/Pill';
import Tappable from '../common/Tappable';
import Words from '../common/Words';
import ZoneRoundel from '../common/ZoneRoundel';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { zoneVerdict } from './zoneVerdict';

const describeDistance = metres => `${formatMetres(Math.max(metres, 10))} away`;

function footnoteFor(zone, { outcome, applies, dailyPence, isUnconfirmed }) {
  if (!zone.polygon || !applies) return null;
  if (outcome === 'free') {
    return zone.prohibits ? 'then no entry' : `then ${formatPence(dailyPence)}`;
  }
  if (isUnconfirmed) return 'unconfirmed';
  return outcome === 'charge' ? 'estimate' : null;
}

/** A row of a RowGroup. */
export default function ZoneRow({ zone, vehicle, distanceM, onPress }) {
  const now = useMinute();
  const verdict = zoneVerdict(zone, vehicle, now);
  const footnote = footnoteFor(zone, verdict);
  const status = describeStatus(zone, now);
  const isCramped = useIsCramped();
  const words = {
    title: zone.name,
    detail:
      distanceM == null ? status : `${describeDistance(distanceM)}\n${status}`,
  };
  const roundel = <ZoneRoundel type={zone.type} />;
  const answer = (
    <>
      <Pill
        solid={Boolean(zone.polygon) && verdict.outcome !== 'free'}
        tone={verdict.tone}
        label={verdict.badge}
        style={styles.badge}
      />
      {footnote && (
        <Words muted kind="caption">
          {footnote}
        </Words>
      )}
    </>
  );
  return isCramped ? (
    <Tappable onPress={onPress} style={styles.stacked}>
      <MenuRow {...words} />
      <Row wrap gap="sm">
        {roundel}
        {answer}
      </Row>
    </Tappable>
  ) : (
    <MenuRow
      {...words}
      leading={roundel}
      trailing={
        <Column gap={null} style={styles.verdict}>
          {answer}
        </Column>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'flex-end', maxWidth: '40%' },
  badge: { alignSelf: 'auto' },
  stacked: { paddingBottom: space.md },
});
