import { StyleSheet } from 'react-native';
import Column from './Column';

/** Children side by side; `spread` pushes them apart. */
export default function Row({ wrap, spread, style, ...rest }) {
  return (
    <Column
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
