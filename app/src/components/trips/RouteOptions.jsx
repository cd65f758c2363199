import { formatDuration, formatPence } from '@zoneahead/core/format/amounts';
import { capitalise, listOf, unbroken } from '@zoneahead/core/format/words';
import { hasUnpricedFees } from '@zoneahead/core/trips/crossings';
import { minutesOf } from '@zoneahead/core/trips/timedRoute';
import { space } from '../../config/tokens';
import { useIsCramped } from '../../hooks/useIsCramped';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import Panel from '../common/Panel';
import Pill from '../common/Pill';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { OUTCOME_LOOKS } from '../zones/outcomeLooks';
import { describeGain, describeLength, nameFees } from './tripWording';

function describeTradeOff(avoiding, direct) {
  const added = minutesOf(avoiding) - minutesOf(direct);
  const fees =
    hasUnpricedFees(avoiding) && !direct.prohibited.length
      ? ` before ${nameFees(avoiding)}`
      : '';
  const time = added > 0 ? `+${formatDuration(added * 60)}` : 'no slower';
  return `${capitalise(describeGain(avoiding, direct))}${fees}, ${unbroken(time)}`;
}

function RouteOption({ title, trip, badge, isChosen, onPress }) {
  const styles = useSheet();
  const palette = usePalette();
  const flexBasis = useIsCramped() ? '100%' : '40%';
  return (
    <Panel
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.option, { flexBasis }, isChosen && styles.chosen]}
    >
      <Column gap={null} style={styles.facts}>
        <Row spread gap="xs">
          <Words kind="strong" style={styles.title}>
            {title}
          </Words>
          <Glyph
            name={isChosen ? 'check-circle' : 'circle-outline'}
            color={isChosen ? palette.primary : palette.muted}
          />
        </Row>
        <Words kind="statistic">
          {formatPence(trip.totalPence)}
          {hasUnpricedFees(trip) && (
            <Words kind="strong"> + {nameFees(trip)}</Words>
          )}
        </Words>
        <Words muted kind="detail">
          {describeLength(trip)}
        </Words>
        {trip.via.length > 0 && (
          <Words muted kind="detail" numberOfLines={2}>
            via {listOf(trip.via)}
          </Words>
        )}
      </Column>
      <Pill {...badge} />
    </Panel>
  );
}

export default function RouteOptions({
  direct,
  avoiding,
  isAvoiding,
  onChange,
}) {
  const styles = useSheet();
  return (
    <Row wrap role="radiogroup" aria-label="Route" gap="sm" style={styles.pair}>
      <RouteOption
        title="Direct"
        trip={direct}
        badge={
          direct.prohibited.length
            ? { ...OUTCOME_LOOKS.ban, solid: true, label: 'Banned' }
            : { label: 'Usual route' }
        }
        isChosen={!isAvoiding}
        onPress={() => onChange(false)}
      />
      <RouteOption
        title="Avoid zones"
        trip={avoiding}
        badge={{
          tone: 'good',
          solid: true,
          label: describeTradeOff(avoiding, direct),
        }}
        isChosen={isAvoiding}
        onPress={() => onChange(true)}
      />
    </Row>
  );
}

const useSheet = themedSheet(palette => ({
  pair: { alignItems: 'stretch' },
  option: {
    flexGrow: 1,
    gap: space.sm,
    padding: space.md,
    borderWidth: 2,
    borderColor: palette.card,
  },
  chosen: { borderColor: palette.primary },
  facts: { flexGrow: 1 },
  title: { flexShrink: 1 },
}));
