import {Text} from 'react-native';
import {colors, typography} from '../../theme';

/** Text in a `typography` variant. Other props go to `Text`. */
const Label = ({variant = 'body', color = colors.text, style, ...props}) => (
  <Text style={[typography[variant], {color}, style]} {...props} />
);

export default Label;
