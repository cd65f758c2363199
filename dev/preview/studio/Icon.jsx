import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

export default function Icon({ name, size = 16 }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color="currentColor"
    />
  );
}
