import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {MessageStatus} from '../../domain/chatMessages';
import {formatDay, formatTime} from '../../domain/timeFormat';
import {useServices} from '../../hooks/useServices';
import {colors, radii, spacing} from '../../theme';
import Label from '../common/Label';
import TextButton from '../common/TextButton';
import DeliveryStatus from './DeliveryStatus';

const MessageRow = ({message, isOwn, isFirstOfDay, isFirstOfSender}) => {
  const {chat} = useServices();
  const hasFailed = message.status === MessageStatus.FAILED;
  const hasSenderName =
    isFirstOfSender && !isOwn && message.threadKind === 'channel';

  return (
    <View
      testID="message"
      style={isFirstOfSender ? styles.firstRow : styles.row}>
      {isFirstOfDay && (
        <Label
          variant="captionStrong"
          color={colors.secondaryText}
          style={styles.day}>
          {formatDay(message.sentAt)}
        </Label>
      )}
      <View
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.received,
          hasFailed && styles.failed,
        ]}>
        {hasSenderName && (
          <Label
            variant="detailStrong"
            color={colors.blueText}
            numberOfLines={1}>
            {message.senderName}
          </Label>
        )}
        <Label testID="message-body" selectable>
          {message.body}
        </Label>
        <View style={styles.footer}>
          <Label variant="caption" color={colors.secondaryText}>
            {formatTime(message.sentAt)}
          </Label>
          {isOwn && <DeliveryStatus status={message.status} />}
        </View>
      </View>
      {hasFailed && (
        <View style={styles.actions}>
          <Label variant="caption" color={colors.redText} style={styles.reason}>
            {message.errorMessage}
          </Label>
          <TextButton
            label="Delete"
            onPress={() => chat.discardMessage(message.id)}
          />
          <TextButton
            label="Retry"
            onPress={() => chat.retryMessage(message.id)}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {paddingTop: spacing.xs},
  firstRow: {paddingTop: spacing.md},
  day: {paddingBottom: spacing.md, textAlign: 'center'},
  bubble: {
    maxWidth: '85%',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.tile,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.blueSurface,
  },
  failed: {backgroundColor: colors.redSurface},
  footer: {flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm},
  actions: {flexDirection: 'row', alignItems: 'center'},
  reason: {flex: 1, textAlign: 'right'},
});

export default memo(MessageRow);
