import {StyleSheet, View} from 'react-native';
import {createFontSize, keyColors, opacities} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import {getActivationProps} from '../common/activationProps';
import SegmentShape from './SegmentShape';

const MIN_TWO_LINE_WIDTH = 72;
/** The width of an average capital of Inter Bold, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.72;

// Sizes relative to the width of the text block.
const ICON_SIZE_RATIO = 0.25;
const LABEL_SIZE_RATIO = 0.175;
const STATUS_SIZE_RATIO = 0.135;

/** Scales the label with the dial, and shrinks it until its longest word fits `width`. */
const getLabelFontSize = (words, width) => {
  const characterCount = Math.max(...words.map(word => word.length));
  const fittingRatio = 1 / (CHARACTER_WIDTH_RATIO * characterCount);
  return (
    width *
    Math.max(STATUS_SIZE_RATIO, Math.min(LABEL_SIZE_RATIO, fittingRatio))
  );
};

/**
 * One half of a dial key. The dial's gesture handles its touches; the text block is the element
 * that screen readers see. `marker` is rendered next to the icon.
 */
const Segment = ({
  segment: {shape, panelKey, onPress, onLongPress},
  summary,
  icon,
  marker,
  fill,
  stroke,
  label,
  longPressLabel,
  isOn,
  isPressed,
}) => {
  const toneColors = keyColors[summary.tone];
  const {width} = shape.labelBounds;
  const words = panelKey.label.split(' ');
  const accessibilityProps = onPress
    ? {
        ...getActivationProps(onPress, {label: longPressLabel, onLongPress}),
        'aria-label': label,
        'aria-valuetext': summary.text,
        'aria-selected': isOn,
      }
    : {accessible: true};

  return (
    <>
      <SegmentShape
        shape={shape}
        fill={fill ?? toneColors.fill}
        stroke={stroke ?? toneColors.border}
        style={isPressed && styles.pressed}
      />
      <View {...accessibilityProps} style={[styles.text, shape.labelBounds]}>
        <View style={styles.icons}>
          <Icon
            name={icon}
            size={Math.round(width * ICON_SIZE_RATIO)}
            color={toneColors.label}
          />
          {marker}
        </View>
        <ControlLabel
          variant="heading"
          color={toneColors.label}
          numberOfLines={
            words.length > 1 && width >= MIN_TWO_LINE_WIDTH ? 2 : 1
          }
          style={[styles.line, createFontSize(getLabelFontSize(words, width))]}>
          {panelKey.label}
        </ControlLabel>
        <ControlLabel
          color={toneColors.status}
          style={[styles.line, createFontSize(width * STATUS_SIZE_RATIO)]}>
          {/* A no-break space keeps the line's height, so the label does not shift. */}
          {summary.text || '\u00a0'}
        </ControlLabel>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
  text: {
    position: 'absolute',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  icons: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
  line: {flexShrink: 0, textAlign: 'center'},
});

export default Segment;
