import {StyleSheet, View} from 'react-native';
import {useViewSize} from '../../hooks/useViewSize';
import {colors, spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Dial from './Dial';

const MAX_DIAMETER = 640;
const MIN_CAPTIONS_HEIGHT = 60;

/** Centres the largest dial that fits, with captions if there is spare height. */
const DialArea = props => {
  const [size, handleLayout] = useViewSize();
  const diameter =
    size && Math.floor(Math.min(size.width, size.height, MAX_DIAMETER));

  const renderCaption = text =>
    size.height - diameter >= MIN_CAPTIONS_HEIGHT && (
      <ControlLabel
        aria-hidden
        variant="caption"
        color={colors.secondaryText}
        style={styles.caption}>
        {text}
      </ControlLabel>
    );

  return (
    <View style={styles.area} onLayout={handleLayout}>
      {diameter > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.content]}>
          {renderCaption('TALK')}
          <Dial diameter={diameter} {...props} />
          {renderCaption('LISTEN')}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  area: {flex: 1},
  content: {alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
  caption: {letterSpacing: 2},
});

export default DialArea;
