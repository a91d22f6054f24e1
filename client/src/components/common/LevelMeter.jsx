import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme';

/** A segmented meter. `level` is the meter position, from 0 to 1. */
const LevelMeter = ({
  level,
  segmentCount = 14,
  color = colors.green,
  style,
}) => {
  const litCount = Math.round(level * segmentCount);
  const litStyle = [styles.segment, {backgroundColor: color}];
  return (
    <View aria-hidden testID="level-meter" style={[styles.meter, style]}>
      {Array.from({length: segmentCount}, (_, index) => (
        <View
          key={index}
          style={index < litCount ? litStyle : styles.segment}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  meter: {height: 6, flexDirection: 'row', gap: 2},
  segment: {flex: 1, borderRadius: 2, backgroundColor: colors.control},
});

export default LevelMeter;
