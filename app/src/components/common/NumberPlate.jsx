import { StyleSheet, View } from 'react-native';
import { formatRegistration } from '@zoneahead/core/format/registration';
import { brand } from '../../config/palettes';
import Words from './Words';

export default function NumberPlate({ registration, size = 14, style }) {
  return (
    <View
      style={[
        styles.plate,
        { borderRadius: size * 0.3, paddingHorizontal: size * 0.5 },
        style,
      ]}
    >
      <Words
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        color={brand.onPlate}
        style={[
          styles.letters,
          {
            fontSize: size,
            lineHeight: size * 1.6,
            letterSpacing: size * 0.07,
          },
        ]}
      >
        {formatRegistration(registration)}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    backgroundColor: brand.plate,
    borderWidth: 1,
    borderColor: brand.onPlate,
  },
  letters: { fontWeight: '800' },
});
