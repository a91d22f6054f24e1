import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {colors, radii, spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import TapTarget from '../common/TapTarget';

const ListenButton = ({panelKey, isListening, isWide}) => {
  const {panel: panelService} = useServices();
  const color = isListening ? colors.text : colors.secondaryText;
  return (
    <TapTarget
      accessibilityLabel={`Listen ${panelKey.label}`}
      accessibilityState={{selected: isListening}}
      style={[
        styles.button,
        isListening && styles.listening,
        isWide && styles.wide,
      ]}
      onPress={() => panelService.toggleListening(panelKey.id)}>
      <Icon
        name={isListening ? 'headphones' : 'headphones-off'}
        color={color}
      />
      {isWide && (
        <ControlLabel variant="heading" color={color}>
          {isListening ? 'Listening' : 'Off'}
        </ControlLabel>
      )}
    </TapTarget>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  listening: {
    borderColor: colors.greenBorder,
    backgroundColor: colors.greenSurface,
  },
  wide: {flex: 1},
});

export default memo(ListenButton);
