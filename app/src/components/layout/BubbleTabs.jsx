import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion, radius, size, space } from '../../config/tokens';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';
import Words from '../common/Words';

const BUBBLE = 64;
const BULGE = 20;

/** The tab bar, with a navy bubble that slides to the open tab. */
export default function BubbleTabs({ state, descriptors, navigation, insets }) {
  const styles = useSheet();
  const palette = usePalette();
  const isStill = useReducedMotion();
  const [tabWidth, setTabWidth] = useState(0);
  const [place] = useState(() => new Animated.Value(state.index));

  useEffect(() => {
    const toValue = state.index;
    if (isStill) place.setValue(toValue);
    else
      Animated.spring(place, {
        ...motion.slide,
        toValue,
        useNativeDriver: true,
      }).start();
  }, [place, state.index, isStill]);

  function open({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  const iconOf = route => descriptors[route.key].options.icon;
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={({ nativeEvent }) =>
        setTabWidth(nativeEvent.layout.width / state.routes.length)
      }
    >
      {state.routes.map((route, position) => {
        const isOpen = position === state.index;
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={isOpen}
            onPress={() => open(route)}
            style={styles.tab}
          >
            <Glyph name={iconOf(route)} color={palette.muted} />
            <Words
              kind={isOpen ? 'label' : 'caption'}
              color={isOpen ? palette.primary : palette.muted}
              maxFontSizeMultiplier={1.25}
            >
              {route.name}
            </Words>
          </Tappable>
        );
      })}
      {tabWidth > 0 && (
        <Animated.View
          style={[
            styles.bubble,
            {
              left: (tabWidth - BUBBLE) / 2,
              transform: [{ translateX: Animated.multiply(place, tabWidth) }],
            },
          ]}
        >
          <Glyph
            name={iconOf(state.routes[state.index])}
            size={28}
            color={palette.onPrimary}
          />
        </Animated.View>
      )}
    </View>
  );
}

const useSheet = themedSheet(palette => ({
  bar: {
    flexDirection: 'row',
    marginTop: -size.tabOverlap,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: palette.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.lg,
    paddingBottom: space.sm + 2,
  },
  bubble: {
    pointerEvents: 'none',
    position: 'absolute',
    top: -BULGE,
    width: BUBBLE,
    height: BUBBLE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 7,
    borderColor: palette.card,
    backgroundColor: palette.primary,
  },
}));
