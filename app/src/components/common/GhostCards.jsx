import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { radius, space } from '../../config/tokens';
import { themedSheet } from '../../hooks/usePalette';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Panel from './Panel';

/** Pulsing outlines of the cards that are loading. */
export default function GhostCards({ count = 3, label = 'Loading' }) {
  const styles = useSheet();
  const [opacity] = useState(() => new Animated.Value(0.9));
  const isStill = useReducedMotion();

  useEffect(() => {
    if (isStill) return;
    const fadeTo = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: 1000,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(0.9)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isStill]);

  const bar = (width, height) => (
    <View style={[styles.bar, { width, height }]} />
  );
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: count }, (_, position) => (
        <Panel key={position}>
          <Row>
            {bar(48, 48)}
            <Column fill gap="sm">
              {bar('70%', 18)}
              {bar('50%', 14)}
            </Column>
          </Row>
          {bar('85%', 12)}
        </Panel>
      ))}
    </Animated.View>
  );
}

const useSheet = themedSheet(palette => ({
  list: { gap: space.md },
  bar: { borderRadius: radius.round, backgroundColor: palette.line },
}));
