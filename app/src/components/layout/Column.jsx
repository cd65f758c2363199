import { View } from 'react-native';
import { space } from '../../config/tokens';

/** Children stacked `gap` (a space token) apart. `fill` takes the spare room. */
export default function Column({ gap = 'md', fill, style, ...rest }) {
  return (
    <View style={[{ gap: space[gap] }, fill && { flex: 1 }, style]} {...rest} />
  );
}
