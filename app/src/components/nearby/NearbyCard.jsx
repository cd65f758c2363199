import { StyleSheet } from 'react-native';
import { describeOpening } from '@zoneahead/core/nearby/opening';
import { radius, space } from '../../config/tokens';
import { useIsCramped } from '../../hooks/useIsCramped';
import { usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import IconTile from '../common/IconTile';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { OUTCOME_LOOKS } from '../zones/outcomeLooks';

function Detail({ icon, text, tone }) {
  const palette = usePalette();
  const color = palette[tone]?.ink ?? palette.muted;
  return (
    <Row gap="xs" style={styles.detail}>
      <Glyph name={icon} size={16} color={color} />
      <Words kind="detail" color={color} style={styles.shrinking}>
        {text}
      </Words>
    </Row>
  );
}

function ZoneStrip({ outcome, zoneNames, verdict }) {
  const { tone, icon } = OUTCOME_LOOKS[outcome];
  const { soft, onSoft, ink } = usePalette()[tone];
  const isCramped = useIsCramped();
  return (
    <Row wrap gap="sm" style={[styles.strip, { backgroundColor: soft }]}>
      <Glyph name={icon} size={16} color={ink} />
      <Words kind="detail" color={onSoft} style={styles.zoneNames}>
        {zoneNames}
      </Words>
      <Words
        kind="detail"
        color={onSoft}
        style={[styles.verdict, isCramped ? styles.beneath : styles.beside]}
      >
        {verdict}
      </Words>
    </Row>
  );
}

function openingDetail({ openings }, now, time) {
  const opening = describeOpening(openings, now, time);
  return (
    opening && {
      icon: 'clock-outline',
      text: opening.text,
      tone: opening.isOpen ? 'good' : 'danger',
    }
  );
}

/** A place in a list. Each of `details` is `{ icon, text, tone }`, or falsy. */
export default function NearbyCard({
  place,
  now,
  time,
  zoneCost,
  icon,
  title,
  subtitle,
  trailing,
  details = [],
  hint = 'Opens directions in your maps app',
  onPress,
  children,
}) {
  const isCramped = useIsCramped();
  const shown = [openingDetail(place, now, time), ...details].filter(Boolean);
  return (
    <Panel testID="nearby-place" accessibilityHint={hint} onPress={onPress}>
      <Row>
        {icon && !isCramped && <IconTile icon={icon} />}
        <Column fill gap={null}>
          <Words kind="title" numberOfLines={3}>
            {title}
          </Words>
          <Words muted numberOfLines={3}>
            {subtitle}
          </Words>
        </Column>
        {trailing}
      </Row>
      {shown.length > 0 && (
        <Column gap="xs">
          <Row wrap gap={null} style={styles.details}>
            {shown.map(detail => (
              <Detail key={detail.icon} {...detail} />
            ))}
          </Row>
          {children}
        </Column>
      )}
      {zoneCost && <ZoneStrip {...zoneCost} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: space.md, rowGap: space.xs },
  detail: { maxWidth: '100%' },
  shrinking: { flexShrink: 1 },
  zoneNames: { flex: 1 },
  verdict: { fontWeight: '700' },
  beside: { maxWidth: '60%', textAlign: 'right' },
  beneath: { width: '100%' },
  strip: {
    margin: -space.lg,
    marginTop: 0,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
});
