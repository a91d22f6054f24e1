import {StyleSheet, View} from 'react-native';
import {summarizeTile} from '../../domain/keyStatus';
import {useFormFactor} from '../../hooks/useFormFactor';
import {useServices} from '../../hooks/useServices';
import {colors, keyColors, spacing, typography} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import TapTarget from '../common/TapTarget';
import {KEY_ICONS} from '../panel/keyIcons';
import RecordDot from '../panel/RecordDot';

// Labels with more characters use a smaller font.
const MAX_LABEL_LENGTH = 10;
const MAX_COMPACT_LABEL_LENGTH = 7;

const CALL_ACTIONS = [{name: 'longpress', label: 'Send a call'}];

/** The label and status line of a tile. A long press sends a call. */
const TileHeading = ({panelKey, status}) => {
  const {calls} = useServices();
  const {tone, text} = summarizeTile(status);
  const {isCompact} = useFormFactor();
  const isLabelLong =
    panelKey.label.length >
    (isCompact ? MAX_COMPACT_LABEL_LENGTH : MAX_LABEL_LENGTH);
  const sendCall = () => calls.sendCall(panelKey.id);

  const content = (
    <>
      <View style={[styles.titleRow, status.canTalk && styles.besideArmButton]}>
        {status.callerName ? (
          <Icon name="bell-ring" size={16} color={colors.amber} />
        ) : (
          <Icon
            name={KEY_ICONS[status.kind]}
            size={16}
            color={colors.secondaryText}
          />
        )}
        <ControlLabel variant="heading" style={isLabelLong && styles.longLabel}>
          {panelKey.label}
        </ControlLabel>
        {status.isRecording && <RecordDot />}
      </View>
      <ControlLabel variant="caption" color={keyColors[tone].status}>
        {text}
      </ControlLabel>
    </>
  );

  if (!status.canCall) {
    return (
      <View accessible style={styles.heading}>
        {content}
      </View>
    );
  }
  return (
    <TapTarget
      accessibilityLabel={`Call ${panelKey.label}`}
      accessibilityValue={{
        text: status.isRecording ? `${text}, recording` : text,
      }}
      accessibilityActions={CALL_ACTIONS}
      style={styles.heading}
      onAccessibilityAction={sendCall}
      onLongPress={sendCall}
      onPress={() => calls.showCallHint(panelKey)}>
      {content}
    </TapTarget>
  );
};

const styles = StyleSheet.create({
  heading: {height: 56, gap: 2, paddingTop: spacing.md},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  besideArmButton: {paddingRight: 26},
  longLabel: {fontSize: typography.detail.fontSize},
});

export default TileHeading;
