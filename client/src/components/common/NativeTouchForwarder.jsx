import {View} from 'react-native';
import {GestureDetector, useNativeGesture} from 'react-native-gesture-handler';
import {useTalkStore} from '../../stores/talkStore';

/**
 * On Android, gesture-handler withholds every touch from native views while a talk key is held.
 * This forwards them to `children` during a hold only, because a forwarded touch cannot scroll.
 */
const NativeTouchForwarder = ({children}) => {
  const isKeyHeld = useTalkStore(({holds}) => Object.keys(holds).length > 0);
  const gesture = useNativeGesture({
    enabled: isKeyHeld,
    shouldActivateOnStart: true,
    shouldCancelWhenOutside: false,
    disallowInterruption: true,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
};

export default NativeTouchForwarder;
