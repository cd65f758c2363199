import { StyleSheet } from 'react-native';
import { familiarName } from '@zoneahead/core/format/names';
import { londonClock } from '@zoneahead/core/time/london';
import { wordNearest } from '@zoneahead/core/vehicles/reminderWording';
import { space } from '../../config/tokens';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useMinute } from '../../hooks/useMinute';
import { usePalette } from '../../hooks/usePalette';
import { useProfile } from '../../hooks/useProfile';
import BrandMark from '../common/BrandMark';
import Words from '../common/Words';
import Column from '../layout/Column';
import NavyHero from '../layout/NavyHero';
import Row from '../layout/Row';
import HeroActions from './HeroActions';

function greetingAt(clock) {
  if (clock < '04:00' || clock >= '18:00') return 'Good evening';
  return clock < '12:00' ? 'Good morning' : 'Good afternoon';
}

/** The hero: what the `mostUrgent` vehicle needs, then the way into a drive. */
export default function Welcome({ mostUrgent }) {
  const { onHero, onHeroMuted } = usePalette();
  const greeting = greetingAt(londonClock(useMinute()));
  const name = useProfile().profile?.name;
  const isCramped = useIsCramped();
  return (
    <NavyHero style={styles.hero}>
      <Row gap="xs">
        <Column fill gap={null}>
          <Words kind="heading" role="heading" color={onHero} numberOfLines={2}>
            {name ? `${greeting}, ${familiarName(name)}` : greeting}
          </Words>
          <Words color={onHeroMuted}>
            {mostUrgent?.nearest.level
              ? wordNearest(mostUrgent)
              : 'Know every zone before you reach it'}
          </Words>
        </Column>
        {!isCramped && <BrandMark bare size={46} />}
      </Row>
      <HeroActions />
    </NavyHero>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.md,
    padding: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
});
