import { StyleSheet } from 'react-native';
import { londonClock } from '@zoneahead/core/time/london';
import { wordNearest } from '@zoneahead/core/vehicles/reminderWording';
import { space } from '../../config/tokens';
import { useMinute } from '../../hooks/useMinute';
import { usePalette } from '../../hooks/usePalette';
import { useProfile } from '../../hooks/useProfile';
import BrandMark from '../common/BrandMark';
import Words from '../common/Words';
import DriveShortcut from '../drive/DriveShortcut';
import Column from '../layout/Column';
import NavyHero from '../layout/NavyHero';
import Row from '../layout/Row';
import ZoneStanding from './ZoneStanding';

function greetingAt(clock) {
  if (clock < '04:00' || clock >= '18:00') return 'Good evening';
  return clock < '12:00' ? 'Good morning' : 'Good afternoon';
}

/** The hero: what the `mostUrgent` vehicle needs, then the way into a drive. */
export default function Welcome({ mostUrgent }) {
  const { onHero, onHeroMuted } = usePalette();
  const greeting = greetingAt(londonClock(useMinute()));
  const firstName = useProfile().profile?.name?.split(' ')[0];
  return (
    <NavyHero style={styles.hero}>
      <Row gap="xs">
        <Column fill gap="xs">
          <Words
            kind="statistic"
            role="heading"
            color={onHero}
            numberOfLines={2}
          >
            {firstName ? `${greeting}, ${firstName}` : greeting}
          </Words>
          <Words color={onHeroMuted}>
            {mostUrgent?.nearest.level
              ? wordNearest(mostUrgent)
              : 'Know every zone before you reach it'}
          </Words>
        </Column>
        <BrandMark bare size={56} />
      </Row>
      <Column>
        <ZoneStanding />
        <DriveShortcut />
      </Column>
    </NavyHero>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: space.lg, paddingBottom: space.xl },
});
