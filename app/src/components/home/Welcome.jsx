import { countOf } from '@zoneahead/core/format/amounts';
import { londonClock } from '@zoneahead/core/time/london';
import { inDays } from '@zoneahead/core/vehicles/reminderWording';
import { useMinute } from '../../hooks/useMinute';
import { usePalette } from '../../hooks/usePalette';
import { useProfile } from '../../hooks/useProfile';
import BrandMark from '../common/BrandMark';
import Words from '../common/Words';
import DriveShortcut from '../drive/DriveShortcut';
import Column from '../layout/Column';
import NavyHero from '../layout/NavyHero';
import Row from '../layout/Row';

function greetingAt(clock) {
  if (clock < '04:00' || clock >= '18:00') return 'Good evening';
  return clock < '12:00' ? 'Good morning' : 'Good afternoon';
}

function headlineFor(nearest) {
  if (!nearest?.level) return 'Know before you drive';
  const { kind, level, daysLeft } = nearest;
  if (level === 'green') return `Next deadline in ${countOf(daysLeft, 'day')}`;
  if (daysLeft < 0)
    return `${kind === 'mot' ? 'An MOT' : 'Insurance'} has run out`;
  return `${kind === 'mot' ? 'MOT due' : 'Insurance ends'} ${inDays(daysLeft)}`;
}

/** The hero: a greeting, then the garage's `nearest` deadline as the headline. */
export default function Welcome({ nearest }) {
  const { onHero, onHeroMuted } = usePalette();
  const greeting = greetingAt(londonClock(useMinute()));
  const firstName = useProfile().profile?.name?.split(' ')[0];
  return (
    <NavyHero>
      <Row>
        <Column fill gap="xs">
          <Words kind="lead" color={onHeroMuted} numberOfLines={1}>
            {firstName ? `${greeting}, ${firstName}` : greeting}
          </Words>
          <Words kind="display" role="heading" color={onHero}>
            {headlineFor(nearest)}
          </Words>
        </Column>
        <BrandMark bare size={64} />
      </Row>
      <DriveShortcut />
    </NavyHero>
  );
}
