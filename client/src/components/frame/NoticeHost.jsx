import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useHeaderOverlay} from '../../hooks/useHeaderOverlay';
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
 * Shows notices in a layer that ignores touches, over the header's title, where they hide no key
 * or chip. While the header has the LIVE bar or a banner, the layer is clipped below it, so a
 * notice does not cover the Stop button even while it slides in.
 */
const NoticeHost = () => {
  const {top, left, right} = useSafeAreaInsets();
  const {isCovered} = useHeaderOverlay();
  return (
    <View style={[styles.layer, {top, left, right}]}>
      <View style={[styles.area, isCovered && styles.belowHeader]}>
        <Toast
          config={TOAST_CONFIG}
          topOffset={spacing.xs}
          swipeable={false}
          {...NOTICE_VISIBILITY_HANDLERS}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'none',
  },
  area: {flex: 1, width: '100%', overflow: 'hidden'},
  belowHeader: {maxWidth: 420, marginTop: sizes.headerHeight},
});

export default NoticeHost;
