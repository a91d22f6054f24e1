import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {sizes, spacing} from '../../theme';
import NoticeCard from './NoticeCard';
import {NOTICE_VISIBILITY_HANDLERS} from './noticeVisibility';

const renderNotice = ({type, isVisible, text1, text2}) =>
  isVisible && <NoticeCard tone={type} title={text1} detail={text2} />;

const TOAST_CONFIG = {
  info: renderNotice,
  warning: renderNotice,
  error: renderNotice,
};

/**
 * Shows notices in a layer that ignores touches. The layer is clipped below the header, so a
 * notice does not cover the Stop button even while it slides in.
 */
const NoticeHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.layer, {top: insets.top + sizes.headerHeight}]}>
      <Toast
        config={TOAST_CONFIG}
        topOffset={spacing.xs}
        swipeable={false}
        {...NOTICE_VISIBILITY_HANDLERS}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

export default NoticeHost;
