import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {colors} from '../../theme';

/** A decorative Material Design icon. The enclosing control carries the accessible name. */
const Icon = ({name, size = 20, color = colors.text, style}) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={color}
    style={style}
  />
);

export default Icon;
