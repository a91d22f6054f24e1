import {StyleSheet, View} from 'react-native';
import {useViewSize} from '../../hooks/useViewSize';
import {createFontSize, spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';

const MIN_ICON_HEIGHT = 110;
const MIN_TWO_LINE_HEIGHT = 180;
const MIN_TITLE_SIZE = 18;
const MAX_TITLE_SIZE = 44;
const MIN_DETAIL_SIZE = 15;

/** Fills a card with a centred icon, title and detail, scaled to the card. */
const CardMessage = ({icon, title, detail, titleColor, detailColor}) => {
  const [size, handleLayout] = useViewSize();
  const {width = 0, height = 0} = size ?? {};
  const titleSize = Math.max(
    MIN_TITLE_SIZE,
    Math.min(MAX_TITLE_SIZE, width * 0.075, height * 0.16),
  );

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.message]}
      onLayout={handleLayout}>
      {height >= MIN_ICON_HEIGHT && (
        <Icon name={icon} size={Math.round(titleSize * 2)} color={titleColor} />
      )}
      <ControlLabel
        variant="display"
        color={titleColor}
        numberOfLines={height >= MIN_TWO_LINE_HEIGHT ? 2 : 1}
        style={[styles.text, createFontSize(titleSize)]}>
        {title}
      </ControlLabel>
      <ControlLabel
        color={detailColor}
        style={[
          styles.text,
          createFontSize(Math.max(MIN_DETAIL_SIZE, titleSize * 0.55)),
        ]}>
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
