import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {describePresence} from '../../domain/presence';
import {usePresence} from '../../hooks/usePresence';
import {usePresenceStore} from '../../stores/presenceStore';
import {colors, radii, spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import TapTarget from '../common/TapTarget';
import Avatar from './Avatar';

/** A tap opens `directKey` if there is one, and the one-to-one chat otherwise. */
const UserTile = ({userId, isOwn, directKey, onOpenKey, onOpenChat}) => {
  const {user, status} = usePresence(userId);
  const channelsById = usePresenceStore(state => state.channelsById);
  if (!user) {
    return null;
  }
  const {displayName, locationLabel} = user;
  const isTalking = status === 'talking';
  const statusText = describePresence(user, status, channelsById);
  const statusColor =
    isTalking || status === 'online' ? colors.greenText : colors.secondaryText;

  const summary = (
    <>
      <Avatar name={displayName} status={status} />
      <View style={styles.text}>
        <View style={styles.line}>
          <ControlLabel variant="heading">{displayName}</ControlLabel>
          {(isOwn || directKey) && (
            <ControlLabel
              variant="caption"
              color={colors.blueText}
              style={styles.tag}>
              {isOwn ? 'You' : 'Key'}
            </ControlLabel>
          )}
        </View>
        <View style={styles.line}>
          {isTalking && (
            <Icon name="microphone" size={14} color={statusColor} />
          )}
          <ControlLabel variant="detail" color={statusColor}>
            {statusText}
          </ControlLabel>
        </View>
        {locationLabel !== '' && (
          <View style={styles.line}>
            <Icon name="map-marker" size={14} color={colors.secondaryText} />
            <ControlLabel
              variant="detail"
              color={colors.secondaryText}
              numberOfLines={2}>
              {locationLabel}
            </ControlLabel>
          </View>
        )}
      </View>
    </>
  );

  return (
    <View
      testID={`user-${displayName}`}
      style={[styles.tile, isTalking && styles.talking]}>
      {isOwn ? (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      ) : (
        <>
          <TapTarget
            accessibilityLabel={[displayName, statusText, locationLabel]
              .filter(Boolean)
              .join(', ')}
            accessibilityHint={directKey ? 'Opens their key' : 'Opens the chat'}
            style={styles.summary}
            onPress={() =>
              directKey ? onOpenKey(directKey) : onOpenChat(user)
            }>
            {summary}
          </TapTarget>
          <IconButton
            icon="message-text-outline"
            label={`Chat with ${displayName}`}
            style={styles.chatButton}
            onPress={() => onOpenChat(user)}
          />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.tile,
    borderRadius: radii.lg,
    backgroundColor: colors.tile,
  },
  talking: {borderColor: colors.green, backgroundColor: colors.greenSurface},
  summary: {
    flex: 1,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  tag: {
    flexShrink: 0,
    overflow: 'hidden',
    marginLeft: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.blueSurface,
  },
  chatButton: {marginRight: spacing.md, backgroundColor: colors.control},
});

export default memo(UserTile);
