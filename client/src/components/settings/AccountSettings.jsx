import {useServices} from '../../hooks/useServices';
import {useSessionStore} from '../../stores/sessionStore';
import Button from '../common/Button';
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
        detail={`Signed in as ${user?.username}`}>
        <Button label="Sign out" variant="danger" onPress={session.signOut} />
      </SettingsRow>
      <SettingsRow
        label={serverProfile.name}
        detail="Changing server signs you out.">
        <Button
          label="Change server"
          variant="secondary"
          onPress={session.changeServer}
        />
      </SettingsRow>
    </SettingsSection>
  );
};

export default AccountSettings;
