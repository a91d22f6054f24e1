import {StyleSheet, View} from 'react-native';
import {getKeySettings} from '../../domain/keySettings';
import {getTalkerIds} from '../../domain/keyStatus';
import {useFlash} from '../../hooks/useFlash';
import {useCallStore} from '../../stores/callStore';
import {usePanelStore} from '../../stores/panelStore';
import {useSettingsStore} from '../../stores/settingsStore';
import {useTalkStore} from '../../stores/talkStore';
import {colors, radii, sizes, spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import TapTarget from '../common/TapTarget';

/** Selects a dial page, and shows whether any of its `keys` is armed, open, in tally or called. */
const PageButton = ({
  keys,
  firstKeyNumber,
  isSelected,
  hasKeyLabels,
  style,
  onPress,
}) => {
  const isArmed = useSettingsStore(settings =>
    keys.some(key => getKeySettings(settings, key.id).armed),
  );
  const isOpen = useTalkStore(({openKeyIds}) =>
    keys.some(key => openKeyIds.includes(key.id)),
  );
  const hasTally = usePanelStore(({tallyByKeyId}) =>
    keys.some(key => getTalkerIds(key, tallyByKeyId[key.id]).length > 0),
  );
  const hasCall = useCallStore(({callsByKeyId}) =>
    keys.some(key => key.id in callsByKeyId),
  );
  const isFlashLit = useFlash(hasCall);

  const indicators = [
    isArmed && {text: 'armed', icon: 'check-circle', color: colors.blueText},
    isOpen && {text: 'talking', icon: 'microphone', color: colors.redText},
    hasTally && {text: 'incoming', icon: 'headphones', color: colors.greenText},
    hasCall && {text: 'calling', icon: 'bell-ring', color: colors.amber},
  ].filter(Boolean);
  const range =
    keys.length > 1
      ? `${firstKeyNumber}–${firstKeyNumber + keys.length - 1}`
      : firstKeyNumber;

  return (
    <TapTarget
      accessibilityLabel={`Keys ${range}`}
      accessibilityValue={{text: indicators.map(({text}) => text).join(', ')}}
      accessibilityState={{selected: isSelected}}
      style={[
        styles.button,
        hasKeyLabels && styles.wide,
        isOpen && styles.open,
        isSelected && styles.selected,
        isFlashLit && styles.calling,
        style,
      ]}
      onPress={onPress}>
      <ControlLabel
        variant={isSelected ? 'detailStrong' : 'detail'}
        color={isSelected ? colors.text : colors.secondaryText}
        style={styles.range}>
        {range}
      </ControlLabel>
      {hasKeyLabels && (
        <ControlLabel
          variant="caption"
          color={colors.secondaryText}
          style={styles.keyLabels}>
          {keys.map(key => key.label).join(', ')}
        </ControlLabel>
      )}
      <View style={styles.indicators}>
        {indicators.map(({icon, color}) => (
          <Icon key={icon} name={icon} size={13} color={color} />
        ))}
      </View>
    </TapTarget>
  );
};

const styles = StyleSheet.create({
  button: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  wide: {flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.sm},
  range: {minWidth: sizes.touchTarget, textAlign: 'center'},
  keyLabels: {flex: 1},
  open: {backgroundColor: colors.redSurface},
  selected: {borderWidth: 2, borderColor: colors.blue},
  calling: {borderColor: colors.amber, backgroundColor: colors.amberSurface},
  indicators: {flexDirection: 'row'},
});

export default PageButton;
