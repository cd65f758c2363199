import { StyleSheet } from 'react-native';
import { space } from '../../config/tokens';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useIsTallScreen } from '../../hooks/useIsTallScreen';
import { usePalette } from '../../hooks/usePalette';
import BrandMark from '../common/BrandMark';
import Words from '../common/Words';
import Column from '../layout/Column';
import NavyHero from '../layout/NavyHero';
import Row from '../layout/Row';
import RoadToZone from './RoadToZone';

export default function WelcomeHero() {
  const { onHero, onHeroMuted } = usePalette();
  const isTall = useIsTallScreen();
  const isCramped = useIsCramped();
  return (
    <NavyHero style={styles.hero}>
      <Row gap={null} style={styles.wordmark}>
        <BrandMark bare size={44} />
        <Words kind="heading" color={onHero}>
          ZoneAhead
        </Words>
      </Row>
      <Column gap="sm">
        <Words
          kind={isTall ? 'figure' : 'display'}
          role="heading"
          color={onHero}
        >
          Never be surprised by a charging zone
        </Words>
        {isTall && (
          <Words kind="lead" color={onHeroMuted}>
            Warnings across the UK, prices for your own vehicle, and MOT
            reminders.
          </Words>
        )}
      </Column>
      {!isCramped && <RoadToZone />}
    </NavyHero>
  );
}

const styles = StyleSheet.create({
  // It takes most of the page's spare height, which keeps the form near the thumb.
  hero: {
    flexGrow: 4,
    justifyContent: 'space-between',
    gap: space.sm,
    paddingTop: space.sm,
  },
  // The mark's square has a margin of its own.
  wordmark: { marginLeft: -space.sm },
});
