import { View } from 'react-native';
import { brand } from '../../config/palettes';
import { radius } from '../../config/tokens';
import Words from './Words';

const ROUNDELS = {
  CCZ: { fill: brand.red, letters: 'C', scale: 0.56 },
  ULEZ: { fill: brand.green, letters: 'ULEZ', scale: 0.26 },
  LEZ: { fill: brand.white, ring: brand.green, letters: 'LEZ', scale: 0.3 },
  CAZ: { fill: brand.blue, letters: 'CAZ', scale: 0.3 },
  LOCAL: { fill: brand.white, ring: brand.navy, letters: '£', scale: 0.5 },
};

export const roundelLetters = type => ROUNDELS[type].letters;

export default function ZoneRoundel({ type, size = 40 }) {
  const { fill, ring = brand.white, letters, scale } = ROUNDELS[type];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        borderWidth: Math.round(size * 0.06),
        borderColor: ring,
        backgroundColor: fill,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Words
        allowFontScaling={false}
        color={ring}
        style={{
          fontSize: size * scale,
          lineHeight: size * 0.7,
          fontWeight: '800',
        }}
      >
        {letters}
      </Words>
    </View>
  );
}
