import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useServices} from '../../hooks/useServices';
import {useTalkGesture} from '../../hooks/useTalkGesture';
import {getActivationProps} from '../common/activationProps';

/**
 * The touch surface of everything that opens the microphone. `isDisabled` is only reported to
 * screen readers: the talk service decides whether a press opens anything. If set,
 * `unavailableReason` is shown as a notice on each press.
 */
const TalkControl = ({
  controlId,
  label,
  valueText,
  isOpen,
  isDisabled,
  unavailableReason,
  shouldAcceptTouch,
  simultaneousWith,
  touchAction,
  style,
  children,
}) => {
  const {talk, notices} = useServices();
  const showUnavailableNotice = useCallback(() => {
    if (unavailableReason) {
      notices.showNotice({
        title: 'Talk did not start',
        detail: unavailableReason,
        tone: 'warning',
      });
    }
  }, [notices, unavailableReason]);
  const toggleTalk = () => {
    talk.toggleControl(controlId);
    showUnavailableNotice();
  };
  const gesture = useTalkGesture(controlId, {
    shouldAcceptTouch,
    simultaneousWith,
    onPress: showUnavailableNotice,
  });

  return (
    <GestureDetector gesture={gesture} touchAction={touchAction}>
      <View
        {...getActivationProps(toggleTalk)}
        aria-label={label}
        aria-valuetext={valueText}
        aria-selected={isOpen}
        aria-disabled={isDisabled}
        style={[styles.surface, style]}>
        {children}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  // A touch must not target a child, which a state change could unmount during the hold.
  surface: {pointerEvents: 'box-only'},
});

export default TalkControl;
