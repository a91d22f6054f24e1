import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {colors} from '../../theme';
import IconButton from '../common/IconButton';

const ArmButton = ({panelKey, isArmed}) => {
  const {panel: panelService} = useServices();
  return (
    <IconButton
      icon={isArmed ? 'check-circle' : 'circle-outline'}
      color={isArmed ? colors.blue : colors.inertText}
      label={`Arm ${panelKey.label}`}
      accessibilityHint="Armed keys open with VOX and the Bluetooth button"
      accessibilityState={{selected: isArmed}}
      style={styles.button}
      onPress={() => panelService.toggleArmed(panelKey.id)}
    />
  );
};

const styles = StyleSheet.create({
  button: {position: 'absolute', top: 0, right: 0},
});

export default memo(ArmButton);
