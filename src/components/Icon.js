import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useColors } from '../styles/theme';

export function Icon({ name, size = 22, tone = 'primary' }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[tone]}
    />
  );
}
