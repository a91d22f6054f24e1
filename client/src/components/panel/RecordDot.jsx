import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme';
import StatusDot from '../common/StatusDot';

/** `isOnRed` draws the dot in white, so that it stays visible on a live key. */
const RecordDot = ({isOnRed = false}) => (
  <View role="img" aria-label="Recording" style={styles.container}>
    <StatusDot color={isOnRed ? colors.text : colors.red} />
  </View>
);

const styles = StyleSheet.create({
  container: {marginLeft: 2},
});

export default RecordDot;
