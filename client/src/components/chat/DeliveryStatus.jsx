import {StyleSheet, View} from 'react-native';
import {MessageStatus} from '../../domain/chatMessages';
import {colors} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';

const APPEARANCES = {
  [MessageStatus.PENDING]: {
    text: 'pending',
    icon: 'clock-outline',
    color: colors.amber,
  },
  [MessageStatus.SENT]: {
    text: 'sent',
    icon: 'check',
    color: colors.secondaryText,
  },
  [MessageStatus.FAILED]: {
    text: 'failed',
    icon: 'alert-circle',
    color: colors.redText,
  },
};

const DeliveryStatus = ({status}) => {
  const {text, icon, color} = APPEARANCES[status];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={14} color={color} />
      <ControlLabel variant="caption" color={color}>
        {text}
      </ControlLabel>
    </View>
  );
};

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', gap: 2},
});

export default DeliveryStatus;
