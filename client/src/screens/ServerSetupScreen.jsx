import {useForm} from 'react-hook-form';
import AccountCard from '../components/account/AccountCard';
import Button from '../components/common/Button';
import FormField from '../components/common/FormField';
import TextButton from '../components/common/TextButton';
import {useServices} from '../hooks/useServices';
import {useSessionStore} from '../stores/sessionStore';

const ADDRESS_RULES = {
  validate: address => address.trim() !== '' || 'Server address is required',
};

const ServerSetupScreen = () => {
  const {session} = useServices();
  const baseUrl = useSessionStore(state => state.serverProfile?.baseUrl);
  const isChangingServer = useSessionStore(state => state.isChangingServer);
  const {control, formState, handleSubmit, setError} = useForm({
    defaultValues: {address: baseUrl ?? ''},
  });

  const submitAddress = handleSubmit(({address}) =>
    session
      .connectServer(address)
      .catch(({message}) => setError('address', {message})),
  );

  return (
    <AccountCard
      title="Cuedial"
      subtitle="Connect to your intercom server"
      footer={
        isChangingServer && (
          <TextButton
            label="Cancel"
            disabled={formState.isSubmitting}
            onPress={session.cancelServerChange}
          />
        )
      }>
      <FormField
        control={control}
        name="address"
        rules={ADDRESS_RULES}
        label="Server address"
        placeholder="intercom.example.com"
        hint="Your administrator has this address."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={formState.isSubmitting ? undefined : submitAddress}
      />
      <Button
        label="Connect"
        isLoading={formState.isSubmitting}
        onPress={submitAddress}
      />
    </AccountCard>
  );
};

export default ServerSetupScreen;
