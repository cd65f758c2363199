import { useMinute } from '../../hooks/useMinute';
import LinkButton from '../common/LinkButton';
import Notice from '../common/Notice';
import Column from '../layout/Column';
import AreaSection from './AreaSection';
import HoursCard from './HoursCard';
import PayingSection from './PayingSection';
import RuleSections from './RuleSections';
import SmallPrint from './SmallPrint';
import VerdictCard from './VerdictCard';
import { zoneVerdict } from './zoneVerdict';

/**
 * Everything about a zone, leading with what it means for `vehicle` now.
 * Children go beneath that answer.
 */
export default function ZoneDetails({ zone, vehicle, children }) {
  const now = useMinute();
  const verdict = zoneVerdict(zone, vehicle, now);
  const shown = { zone, vehicle, verdict, now };
  const officialUrl = zone.checkerUrl ?? zone.paymentUrl;
  return (
    <Column gap="xxl">
      <Column>
        <VerdictCard {...shown} />
        {!zone.polygon && (
          <Notice
            tone="caution"
            message="We don't have this zone's boundary, so we can't warn you about it or add it to a trip's total. Watch for its signs."
          />
        )}
        {children}
        <HoursCard {...shown} />
      </Column>
      {verdict.applies && <PayingSection {...shown} />}
      <AreaSection {...shown} />
      <RuleSections {...shown} />
      <Column>
        {officialUrl && (
          <LinkButton label="Check the rules" url={officialUrl} />
        )}
        <SmallPrint zone={zone} />
      </Column>
    </Column>
  );
}
