import { View } from 'react-native';
import { space } from '../../config/tokens';
import { themedSheet } from '../../hooks/usePalette';
import Column from '../layout/Column';

/** A 40 dp `marker` beside its children, joined by a line to the next step. */
export default function TimelineStep({ marker, isLast, children, ...rest }) {
  const styles = useSheet();
  return (
    <View style={styles.step} {...rest}>
      <View style={styles.rail}>
        {marker}
        {!isLast && <View style={styles.line} />}
      </View>
      <Column fill gap="xs" style={!isLast && styles.spaced}>
        {children}
      </Column>
    </View>
  );
}

const useSheet = themedSheet(palette => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { width: 40, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: palette.line },
  spaced: { paddingBottom: space.xl },
}));
