import {StyleSheet, View} from 'react-native';
import {radii} from '../../theme';

const StatusDot = ({color, style}) => (
  <View style={[styles.dot, {backgroundColor: color}, style]} />
);

const styles = StyleSheet.create({
  dot: {width: 8, height: 8, borderRadius: radii.pill},
});

export default StatusDot;
