import { Children } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../config/tokens';
import { themedSheet } from '../../hooks/usePalette';

/** An inset card of rows, with a thin line between each two. */
export default function RowGroup({ children, ...rest }) {
  const styles = useSheet();
  return (
    <View style={styles.group} {...rest}>
      {Children.toArray(children).map((row, position) => (
        <View key={row.key} style={position > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useSheet = themedSheet(palette => ({
  group: {
    borderRadius: radius.lg,
    paddingHorizontal: space.lg,
    backgroundColor: palette.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: palette.line },
}));
