import {StyleSheet, View} from 'react-native';
import {SessionState, useSessionStore} from '../../stores/sessionStore';
import {colors, radii, spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';
import StatusDot from '../common/StatusDot';

const STATE_LABELS = {
  [SessionState.CONNECTING]: 'Connecting',
  [SessionState.ONLINE]: 'Online',
  [SessionState.RECONNECTING]: 'Offline',
};

const StatusPill = () => {
  const displayName = useSessionStore(session => session.user?.displayName);
  const state = useSessionStore(session => session.state);
  return (
    <View accessible testID="connection-status" style={styles.pill}>
      <StatusDot
        color={state === SessionState.ONLINE ? colors.green : colors.amber}
      />
      <View style={styles.text}>
        <ControlLabel variant="detailStrong">{displayName}</ControlLabel>
        <ControlLabel variant="caption" color={colors.secondaryText}>
          {STATE_LABELS[state]}
        </ControlLabel>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    maxWidth: '45%',
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.statusPill,
  },
  text: {flexShrink: 1},
});

export default StatusPill;
