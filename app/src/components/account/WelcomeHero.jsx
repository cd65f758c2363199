import { StyleSheet } from 'react-native';
import { space } from '../../config/tokens';
import { usePalette } from '../../hooks/usePalette';
import BrandMark from '../common/BrandMark';
import Words from '../common/Words';
import Column from '../layout/Column';
import NavyHero from '../layout/NavyHero';
import Row from '../layout/Row';
import RoadToZone from './RoadToZone';

export default function WelcomeHero() {
  const { onHero, onHeroMuted } = usePalette();
  return (
    <NavyHero style={styles.hero}>
      <Column gap="sm">
        <Row gap={null} style={styles.wordmark}>
          <BrandMark bare size={44} />
          <Words kind="heading" color={onHero}>
            ZoneAhead
          </Words>
        </Row>
        <Words kind="display" role="heading" color={onHero}>
          Never be surprised by a charging zone
        </Words>
        <Words color={onHeroMuted}>
          Warnings before you enter, prices for your own vehicle, and MOT
          reminders. All over the UK.
        </Words>
      </Column>
      <RoadToZone />
    </NavyHero>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: space.sm },
  // The mark's square has a margin of its own.
  wordmark: { marginLeft: -space.sm },
});
