import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useFormFactor} from '../../hooks/useFormFactor';
import {useServices} from '../../hooks/useServices';
import {useStableKeyOrder} from '../../hooks/useStableKeyOrder';
import {spacing} from '../../theme';
import StateMessage from '../common/StateMessage';
import DialLayout from '../dial/DialLayout';
import KeyGrid from '../grid/KeyGrid';
import IfbLayout from '../ifb/IfbLayout';
import PanelToolbar from './PanelToolbar';
import ReplyBar from './ReplyBar';

const PanelContent = ({panel, layout}) => {
  const {talk, meters} = useServices();
  const {width} = useWindowDimensions();
  const {isLandscape, isTablet, isCompact} = useFormFactor();
  const keys = useStableKeyOrder(panel.keys);

  // A layout change, a rotation and a window resize all move the keys.
  useEffect(() => () => talk.releaseHolds(), [layout, talk, width]);

  useFocusEffect(
    useCallback(
      () => (layout === 'dial' ? undefined : meters.observeLevels()),
      [layout, meters],
    ),
  );

  const isReplyInToolbar = layout === 'grid' && isLandscape && !isTablet;
  const toolbar = <PanelToolbar panel={panel} hasReplyKey={isReplyInToolbar} />;

  const renderLayout = () => {
    if (layout === 'ifb') {
      return <IfbLayout panel={panel} toolbar={toolbar} />;
    }
    if (layout === 'dial' && keys.length > 0) {
      return <DialLayout panel={panel} keys={keys} toolbar={toolbar} />;
    }
    return (
      <>
        {toolbar}
        {keys.length > 0 ? (
          <KeyGrid panel={panel} keys={keys} />
        ) : (
          <StateMessage
            icon="view-grid-outline"
            title="No keys assigned yet. Ask your administrator."
          />
        )}
        {!isReplyInToolbar && <ReplyBar />}
      </>
    );
  };

  return (
    <View style={[styles.content, !isCompact && styles.regularPadding]}>
      {renderLayout()}
    </View>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1, gap: spacing.sm, padding: spacing.sm},
  regularPadding: {paddingHorizontal: spacing.md},
});

export default PanelContent;
