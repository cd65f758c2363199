import { useController } from 'react-hook-form';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { AirbnbRating } from 'react-native-ratings';
import { countOf } from '@zoneahead/core/format/amounts';
import { MOST_STARS } from '@zoneahead/core/schemas/feedback';
import starImage from '../../assets/star.png';
import edgeImage from '../../assets/starEdge.png';
import { radius, space } from '../../config/tokens';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import FieldNote from '../common/FieldNote';
import Words from '../common/Words';
import Column from '../layout/Column';

const STAR_SIZE = 40;
const VERDICTS = ['Poor', 'Could be better', 'All right', 'Good', 'Excellent'];

/**
 * A react-hook-form rating. The library's stars say nothing to a screen
 * reader, so radio buttons lie over them, and outline the empty ones.
 */
export default function StarField({ control, name }) {
  const { field, fieldState } = useController({ control, name });
  const palette = usePalette();
  const styles = useSheet();
  return (
    <Column gap="xs" style={styles.field}>
      <View>
        <View aria-hidden>
          <AirbnbRating
            isDisabled
            count={MOST_STARS}
            defaultRating={field.value ?? 0}
            showRating={false}
            size={STAR_SIZE}
            starImage={starImage}
            starStyle={styles.star}
            selectedColor={palette.caution.solid}
            unSelectedColor={palette.page}
          />
        </View>
        <View
          role="radiogroup"
          aria-label="Rating"
          style={[StyleSheet.absoluteFill, styles.targets]}
        >
          {VERDICTS.map((verdict, index) => (
            <Pressable
              key={verdict}
              role="radio"
              aria-label={`${countOf(index + 1, 'star')}, ${verdict}`}
              aria-checked={field.value === index + 1}
              onPress={() => field.onChange(index + 1)}
              style={({ pressed }) => [styles.target, pressed && styles.held]}
            >
              {index >= (field.value ?? 0) && (
                <Image
                  source={edgeImage}
                  tintColor={palette.outline}
                  style={styles.edge}
                />
              )}
            </Pressable>
          ))}
        </View>
      </View>
      {fieldState.error ? (
        <FieldNote error={fieldState.error.message} />
      ) : (
        <Words kind="strong" muted={!field.value}>
          {VERDICTS[field.value - 1] ?? 'Tap a star'}
        </Words>
      )}
    </Column>
  );
}

const useSheet = themedSheet(palette => ({
  field: { alignItems: 'center' },
  star: { margin: space.sm },
  targets: { flexDirection: 'row' },
  target: { flex: 1, borderRadius: radius.round },
  edge: { width: STAR_SIZE, height: STAR_SIZE, margin: space.sm },
  held: { backgroundColor: palette.caution.solid, opacity: 0.25 },
}));
