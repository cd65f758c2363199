import { StyleSheet } from 'react-native';
import { formatCount } from '@zoneahead/core/format/amounts';
import { useIsCramped } from '../../hooks/useIsCramped';
import ActionButton from '../common/ActionButton';
import GhostCards from '../common/GhostCards';
import IconTile from '../common/IconTile';
import Notice from '../common/Notice';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Row from '../layout/Row';

const Count = ({ icon, tone, count, label }) => (
  <Panel
    accessible
    role="group"
    aria-label={`${label}: ${count}`}
    tone={tone}
    style={!useIsCramped() && styles.count}
  >
    <Row>
      <IconTile icon={icon} tone={tone} />
      <Words kind="display">{formatCount(count)}</Words>
    </Row>
    <Words kind="strong">{label}</Words>
  </Panel>
);

export default function ReferralTally({ data, fault, retry }) {
  const isCramped = useIsCramped();
  if (fault) {
    const isOffline = fault.kind === 'offline';
    return (
      <Notice
        tone="neutral"
        icon={isOffline ? 'wifi-off' : 'cloud-alert'}
        title={isOffline ? "You're offline" : "Your count didn't load"}
        message="You can still share your code."
      >
        <ActionButton label="Try again" scale="small" onPress={retry} />
      </Notice>
    );
  }
  if (!data) return <GhostCards count={1} label="Counting your referrals" />;
  return (
    <Row style={[styles.counts, isCramped && styles.stacked]}>
      <Count
        icon="account-check"
        tone="good"
        count={data.qualifiedCount}
        label="Successful referrals"
      />
      <Count
        icon="account-clock"
        count={data.pendingCount}
        label="Yet to add a vehicle"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  counts: { alignItems: 'stretch' },
  stacked: { flexDirection: 'column' },
  count: { flex: 1 },
});
