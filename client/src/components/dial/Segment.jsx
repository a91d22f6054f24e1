import {StyleSheet, View} from 'react-native';
import {keyColors, opacities} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import {getActivationProps} from '../common/activationProps';
import SegmentShape from './SegmentShape';
import {fitSegmentText} from './segmentText';

/** Relative to the width of the text block. */
const ICON_SIZE_RATIO = 0.25;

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
  const {labelProps, statusProps} = fitSegmentText({
    label: panelKey.label,
    status: summary.text,
    width,
  });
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
          {...labelProps}
          style={[styles.line, labelProps.style]}>
          {panelKey.label}
        </ControlLabel>
        <ControlLabel
          color={toneColors.status}
          {...statusProps}
          style={[styles.line, statusProps.style]}>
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
