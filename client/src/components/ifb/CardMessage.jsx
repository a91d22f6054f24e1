import {StyleSheet, View} from 'react-native';
import {useViewSize} from '../../hooks/useViewSize';
import {spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';

const MIN_ICON_HEIGHT = 100;
const MIN_DISPLAY_HEIGHT = 140;
const MIN_TWO_LINE_HEIGHT = 200;
const MAX_ICON_SIZE = 64;

/** Fills a card with a centred icon, title and detail, sized for the card's height. */
const CardMessage = ({icon, title, detail, titleColor, detailColor}) => {
  const [size, handleLayout] = useViewSize();
  const height = size?.height ?? 0;
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.message]}
      onLayout={handleLayout}>
      {height >= MIN_ICON_HEIGHT && (
        <Icon
          name={icon}
          size={Math.min(MAX_ICON_SIZE, Math.round(height * 0.28))}
          color={titleColor}
        />
      )}
      <ControlLabel
        variant={height >= MIN_DISPLAY_HEIGHT ? 'display' : 'title'}
        color={titleColor}
        numberOfLines={height >= MIN_TWO_LINE_HEIGHT ? 2 : 1}
        style={styles.text}>
        {title}
      </ControlLabel>
      <ControlLabel color={detailColor} style={styles.text}>
        {detail}
      </ControlLabel>
    </View>
  );
};

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  text: {textAlign: 'center'},
});

export default CardMessage;
