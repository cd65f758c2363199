import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { radius, shadow, space } from '../../config/tokens';
import { themedSheet } from '../../hooks/usePalette';
import RoundButton from '../common/RoundButton';
import Cover from '../layout/Cover';

const SHARE_OF_SCREEN = 0.32;

/**
 * A still picture from `drawMap({ isStill, style })`, which opens into a map
 * that can be moved, above any `footer`.
 */
export default function ExpandingMap({ title, openLabel, drawMap, footer }) {
  const styles = useSheet();
  const [isOpen, setIsOpen] = useState(false);
  const height = Math.round(useWindowDimensions().height * SHARE_OF_SCREEN);
  return (
    <View style={[styles.frame, { height }]}>
      {drawMap({ isStill: true, style: StyleSheet.absoluteFill })}
      <RoundButton
        icon="arrow-expand"
        label={openLabel}
        style={styles.expand}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Portal>
          <Cover title={title} onBack={() => setIsOpen(false)}>
            {drawMap({ style: styles.whole })}
            {footer}
          </Cover>
        </Portal>
      )}
    </View>
  );
}

const useSheet = themedSheet(palette => ({
  frame: {
    minHeight: 180,
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: palette.card,
  },
  expand: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    backgroundColor: palette.page,
    ...shadow.raised,
  },
  whole: { flex: 1 },
}));
