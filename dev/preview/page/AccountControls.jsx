import {useStore} from 'zustand';
import {DEMO_SHOW} from '../../seed/demoShow';
import OptionGroup from './OptionGroup';

const ACCOUNT_OPTIONS = DEMO_SHOW.users.map(({username, displayName}) => ({
  value: username,
  label: displayName,
  description: `Sign in as ${username}`,
}));

const AccountControls = ({phone, onSignIn}) => {
  const {username, signInErrorMessage} = useStore(phone.indicators);
  return (
    <>
      <OptionGroup
        label="Account"
        options={ACCOUNT_OPTIONS}
        value={username}
        onChange={onSignIn}
      />
      {signInErrorMessage && (
        <p role="alert">Could not sign in: {signInErrorMessage}</p>
      )}
    </>
  );
};

export default AccountControls;
