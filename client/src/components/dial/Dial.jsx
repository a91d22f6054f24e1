import {useCallback, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {
  DialHalf,
  findSegmentAt,
  getCentreDiameter,
} from '../../domain/dialGeometry';
import {useDialSegments} from '../../hooks/useDialSegments';
import {useRingGesture} from '../../hooks/useRingGesture';
import {colors} from '../../theme';
import CentreButton from './CentreButton';
import ListenSegment from './ListenSegment';
import SegmentShape from './SegmentShape';
import TalkSegment from './TalkSegment';

/** One page of `keys` as a ring around the centre button. */
const Dial = ({
  panel,
  keys,
  diameter,
  segmentCount,
  selectedKeyId,
  onSelectKey,
}) => {
  const dial = useMemo(
    () => ({diameter, segmentCount}),
    [diameter, segmentCount],
  );
  const segments = useDialSegments({dial, panel, keys, onSelectKey});

  const findTarget = useCallback(
    touch => {
      const hit = findSegmentAt(dial, touch);
      return segments.find(
        ({half, index, onPress}) =>
          half === hit?.half && index === hit.index && onPress,
      );
    },
    [dial, segments],
  );
  const {gesture, pressedIds} = useRingGesture(findTarget);

  const renderSegment = segment => {
    const {id, half, shape, panelKey} = segment;
    if (!panelKey) {
      return (
        <SegmentShape
          key={id}
          shape={shape}
          fill={colors.background}
          stroke={colors.surface}
        />
      );
    }
    const props = {segment, panel, isPressed: pressedIds.includes(id)};
    return half === DialHalf.TALK ? (
      <TalkSegment key={id} {...props} />
    ) : (
      <ListenSegment
        key={id}
        {...props}
        isSelected={panelKey.id === selectedKeyId}
      />
    );
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="dial"
        collapsable={false}
        style={[styles.dial, {width: diameter, height: diameter}]}>
        {segments.map(renderSegment)}
        <CentreButton
          panel={panel}
          diameter={getCentreDiameter(dial)}
          ringGesture={gesture}
        />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  dial: {alignItems: 'center', justifyContent: 'center'},
});

export default Dial;
