import {StyleSheet, View} from 'react-native';
import {describeProgramAlert} from '../../domain/keyStatus';
import {usePanelStore} from '../../stores/panelStore';
import {useSessionStore} from '../../stores/sessionStore';
import {colors, radii, spacing} from '../../theme';
import ControlLabel from '../common/ControlLabel';

/** Says why the program keys `keyIds` are lowered or silent. Renders nothing otherwise. */
const ProgramAlert = ({keyIds}) => {
  const text = usePanelStore(state => describeProgramAlert(keyIds, state));
  // Signal state is unknown while the socket is down.
  const isConnected = useSessionStore(session => session.isSocketConnected);
  return (
    isConnected &&
    text && (
      <View style={styles.pill}>
        <ControlLabel variant="captionStrong" color={colors.amber}>
          {text}
        </ControlLabel>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.amberSurface,
  },
});

export default ProgramAlert;
