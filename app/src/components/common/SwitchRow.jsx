import { View } from 'react-native';
import { radius } from '../../config/tokens';
import { themedSheet } from '../../hooks/usePalette';
import MenuRow from './MenuRow';

/** The whole row is the switch, so it is one large target with one label. */
export default function SwitchRow({ value, onChange, ...row }) {
  const styles = useSheet();
  return (
    <MenuRow
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      {...row}
    />
  );
}

const useSheet = themedSheet(palette => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: palette.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: palette.onPrimary,
  },
}));
