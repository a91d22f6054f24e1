import {StyleSheet, View} from 'react-native';
import {MessageStatus} from '../../domain/chatMessages';
import {formatTimeOrDay} from '../../domain/timeFormat';
import {usePresence} from '../../hooks/usePresence';
import {useThreadName} from '../../hooks/useThreadName';
import {useSessionStore} from '../../stores/sessionStore';
import {colors, radii, spacing} from '../../theme';
import Badge from '../common/Badge';
import ControlLabel from '../common/ControlLabel';
import TapTarget from '../common/TapTarget';
import Avatar from '../presence/Avatar';
import DeliveryStatus from './DeliveryStatus';

const getSenderLabel = ({threadKind, lastMessage}, ownUserId) => {
  if (lastMessage?.senderId === ownUserId) {
    return 'You';
  }
  return threadKind === 'channel' ? lastMessage?.senderName : undefined;
};

const ThreadRow = ({thread, onPress}) => {
  const {threadKind, threadId, lastMessage, unreadCount} = thread;
  const name = useThreadName(thread);
  const {status} = usePresence(threadId);
  const ownUserId = useSessionStore(state => state.user?.id);
  const senderLabel = getSenderLabel(thread, ownUserId);
  const previewColor = unreadCount > 0 ? colors.text : colors.secondaryText;
  const isQueued = lastMessage && lastMessage.status !== MessageStatus.SENT;

  return (
    <TapTarget
      accessibilityLabel={
        unreadCount > 0 ? `${name}, ${unreadCount} unread` : name
      }
      accessibilityHint={lastMessage?.body}
      style={styles.row}
      onPress={onPress}>
      {threadKind === 'channel' ? (
        <Avatar icon="forum" />
      ) : (
        <Avatar name={name} status={status} />
      )}
      <View style={styles.text}>
        <View style={styles.line}>
          <ControlLabel variant="heading">{name}</ControlLabel>
          {isQueued && <DeliveryStatus status={lastMessage.status} />}
          {lastMessage && !isQueued && (
            <ControlLabel
              variant="caption"
              color={colors.secondaryText}
              style={styles.time}>
              {formatTimeOrDay(lastMessage.sentAt)}
            </ControlLabel>
          )}
        </View>
        <View style={styles.line}>
          <View style={styles.preview}>
            {senderLabel && (
              <ControlLabel
                variant="detailStrong"
                color={colors.blueText}
                style={styles.sender}>
                {senderLabel}
              </ControlLabel>
            )}
            <ControlLabel variant="detail" color={previewColor}>
              {lastMessage?.body.trim().replace(/\s+/g, ' ') ?? 'No messages'}
            </ControlLabel>
          </View>
          <Badge count={unreadCount} />
        </View>
      </View>
    </TapTarget>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.tile,
  },
  text: {flex: 1, gap: 2},
  line: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  time: {flexShrink: 0},
  preview: {flex: 1, flexDirection: 'row', gap: spacing.sm},
  sender: {maxWidth: '40%', flexShrink: 0},
});

export default ThreadRow;
