import Svg, {Circle} from 'react-native-svg';
import {colors} from '../../theme';

const Logo = ({size = 36}) => (
  <Svg width={size} height={size} viewBox="0 0 36 36">
    <Circle cx={18} cy={18} r={18} fill={colors.blue} />
    <Circle
      cx={18}
      cy={18}
      r={8.5}
      fill="none"
      stroke={colors.text}
      strokeWidth={2}
    />
    <Circle cx={18} cy={18} r={3} fill={colors.text} />
  </Svg>
);

export default Logo;
