import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {SEGMENT_STROKE_WIDTH} from '../../domain/dialGeometry';

/** Each segment has its own small canvas, so a state change redraws only that segment. */
const SegmentShape = ({shape: {path, bounds}, fill, stroke, style}) => (
  <View style={[styles.canvas, bounds, style]}>
    <Svg
      width={bounds.width}
      height={bounds.height}
      viewBox={`${bounds.left} ${bounds.top} ${bounds.width} ${bounds.height}`}>
      <Path
        d={path}
        fill={fill}
        stroke={stroke}
        strokeWidth={SEGMENT_STROKE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  canvas: {position: 'absolute', pointerEvents: 'none'},
});

export default SegmentShape;
