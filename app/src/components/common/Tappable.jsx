import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../../config/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Anything that can be pressed. It dims and shrinks under the finger. */
export default function Tappable({
  role = 'button',
  disabled,
  style,
  ...rest
}) {
  const [pressure] = useState(() => new Animated.Value(0));
  const isStill = useReducedMotion();
  const springTo = toValue => () =>
    Animated.spring(pressure, {
      ...motion.press,
      toValue,
      useNativeDriver: true,
    }).start();
  const easingTo = end =>
    pressure.interpolate({ inputRange: [0, 1], outputRange: [1, end] });

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={springTo(1)}
      onPressOut={springTo(0)}
      style={[
        style,
        {
          opacity: disabled ? 0.5 : easingTo(0.8),
          transform: [{ scale: easingTo(isStill ? 1 : 0.97) }],
        },
      ]}
      {...rest}
    />
  );
}
