import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {colors} from '../../Theme';

/** A Material Design icon. It is decorative: the text or label beside it carries the meaning. */
export function Icon({name, size = 20, color = 'text'}) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
