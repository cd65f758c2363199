import { StyleSheet, View } from 'react-native';
import { dotted } from '@zoneahead/core/format/words';
import {
  DRIVE_TEXT_GROWTH,
  radius,
  shadow,
  size,
  space,
} from '../../config/tokens';
import { usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import { GrowthLimit } from '../common/GrowthLimit';
import RoundButton from '../common/RoundButton';
import Words from '../common/Words';
import ZoneRoundel from '../common/ZoneRoundel';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { OUTCOME_LOOKS } from '../zones/outcomeLooks';

function LeadAlert({ alert, onDismiss }) {
  const { tone, icon } = OUTCOME_LOOKS[alert.outcome];
  const { solid, onSolid } = usePalette()[tone];
  const text = { color: onSolid };
  const isShort = alert.lead.length + alert.cost.length <= 13;
  const leadKind = isShort ? 'figure' : 'display';
  return (
    <Column gap="xs" style={[styles.lead, { backgroundColor: solid }]}>
      <Row spread wrap gap={null} style={styles.headline}>
        <Words kind={leadKind} {...text}>
          {alert.lead}
        </Words>
        <Row gap="sm">
          <Glyph name={icon} size={28} color={onSolid} />
          <Words kind={leadKind} {...text}>
            {alert.cost}
          </Words>
        </Row>
      </Row>
      <Row gap="sm">
        <ZoneRoundel type={alert.zone.type} size={44} />
        <Column fill gap={null}>
          <Words kind="heading" {...text}>
            {alert.zone.shortName}
          </Words>
          <Words kind="rowTitle" {...text}>
            {alert.status}
          </Words>
        </Column>
        <RoundButton
          icon="close"
          label="Dismiss alert"
          color={onSolid}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      </Row>
      <Column gap={null}>
        {alert.note ? (
          <Words kind="strong" {...text}>
            {alert.note}
          </Words>
        ) : null}
        {alert.hours.map(line => (
          <Words key={line} kind="detail" {...text}>
            {line}
          </Words>
        ))}
      </Column>
    </Column>
  );
}

function OtherAlert({ alert, isAlike }) {
  const { soft, onSoft } = usePalette()[OUTCOME_LOOKS[alert.outcome].tone];
  const text = { color: onSoft };
  return (
    <Row gap="sm" style={[styles.other, { backgroundColor: soft }]}>
      <ZoneRoundel type={alert.zone.type} size={36} />
      <Column fill gap={null}>
        <Row spread gap="sm">
          <Words kind="title" style={styles.name} {...text}>
            {dotted(alert.zone.shortName, !isAlike && alert.lead)}
          </Words>
          <Words
            kind={alert.outcome === 'free' ? 'strong' : 'largeTitle'}
            {...text}
          >
            {alert.cost}
          </Words>
        </Row>
        <Words kind="caption" {...text}>
          {dotted(alert.status, alert.hoursToday)}
        </Words>
      </Column>
    </Row>
  );
}

/** One banner for described alerts, of which the first is the most serious. */
export default function AlertBanner({ alerts: [first, ...others], onDismiss }) {
  return (
    <View role="alert" aria-label="Zone alert" style={styles.banner}>
      <GrowthLimit value={DRIVE_TEXT_GROWTH}>
        <LeadAlert alert={first} onDismiss={onDismiss} />
        {others.map(alert => (
          <OtherAlert
            key={alert.zone.id}
            alert={alert}
            isAlike={alert.lead === first.lead}
          />
        ))}
      </GrowthLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.xl, overflow: 'hidden', ...shadow.raised },
  lead: { padding: space.md },
  headline: { columnGap: space.md },
  dismiss: {
    width: size.driveTouch,
    height: size.driveTouch,
    marginHorizontal: -space.md,
  },
  other: { paddingHorizontal: space.md, paddingVertical: space.xs },
  name: { flexShrink: 1 },
});
