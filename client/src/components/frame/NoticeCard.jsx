import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';

const TONES = {
  info: {icon: 'information', color: colors.blueText},
  warning: {icon: 'alert', color: colors.amber},
  error: {icon: 'alert-circle', color: colors.redText},
};

const NoticeCard = ({tone, title, detail}) => {
  const {icon, color} = TONES[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      detail ? `${title}. ${detail}` : title,
    );
  }, [title, detail]);

  return (
    <View testID="notice" style={[styles.card, {borderColor: color}]}>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <ControlLabel variant="detailStrong" numberOfLines={2}>
          {title}
        </ControlLabel>
        {Boolean(detail) && (
          <ControlLabel
            variant="caption"
            color={colors.secondaryText}
            numberOfLines={3}>
            {detail}
          </ControlLabel>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    width: '100%',
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.md,
    backgroundColor: colors.button,
    pointerEvents: 'none',
  },
  text: {flex: 1},
});

export default NoticeCard;
