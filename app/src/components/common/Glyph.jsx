import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { usePalette } from '../../hooks/usePalette';

/** A decorative icon, which screen readers pass over. */
export default function Glyph({ name, size = 22, color }) {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette.primary}
    />
  );
}
