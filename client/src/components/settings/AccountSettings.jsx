import {StyleSheet, View} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {useSessionStore} from '../../stores/sessionStore';
import {colors, spacing} from '../../theme';
import Button from '../common/Button';
import Label from '../common/Label';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';

const AccountSettings = () => {
  const {session} = useServices();
  const user = useSessionStore(state => state.user);
  const serverProfile = useSessionStore(state => state.serverProfile);
  return (
    <SettingsSection title="Account">
      <SettingsRow
        label={user?.displayName}
        detail={`Signed in as ${user?.username}`}
      />
      <SettingsRow label={serverProfile.name} detail={serverProfile.baseUrl} />
      <View style={styles.actions}>
        <Button
          label="Change server"
          variant="secondary"
          style={styles.button}
          onPress={session.changeServer}
        />
        <Button
          label="Sign out"
          variant="danger"
          style={styles.button}
          onPress={session.signOut}
        />
        <Label
          variant="detail"
          color={colors.secondaryText}
          style={styles.hint}>
          Changing server also signs you out.
        </Label>
      </View>
    </SettingsSection>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  button: {flexGrow: 1},
  hint: {width: '100%'},
});

export default AccountSettings;
