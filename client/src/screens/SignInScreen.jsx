import {loginRequestSchema} from '@cuedial/protocol';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import AccountCard from '../components/account/AccountCard';
import FormAlert from '../components/account/FormAlert';
import Button from '../components/common/Button';
import FormField from '../components/common/FormField';
import IconButton from '../components/common/IconButton';
import Label from '../components/common/Label';
import TextButton from '../components/common/TextButton';
import {useServices} from '../hooks/useServices';
import {useSessionStore} from '../stores/sessionStore';
import {colors} from '../theme';

const SignInScreen = () => {
  const {session} = useServices();
  const serverProfile = useSessionStore(state => state.serverProfile);
  const signOutMessage = useSessionStore(state => state.signOutMessage);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const {control, formState, handleSubmit, setError, setFocus} = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: {username: '', password: ''},
  });
  const alertMessage = formState.errors.root?.message ?? signOutMessage;

  const submitCredentials = handleSubmit(credentials =>
    session
      .signIn(credentials)
      .catch(({message}) => setError('root', {message})),
  );

  return (
    <AccountCard
      title={serverProfile.name}
      subtitle={serverProfile.baseUrl}
      footer={
        <TextButton
          label="Change server"
          disabled={formState.isSubmitting}
          onPress={session.changeServer}
        />
      }>
      <FormField
        control={control}
        name="username"
        label="Username"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
        secureTextEntry={!isPasswordVisible}
        accessory={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide characters' : 'Show characters'}
            color={colors.secondaryText}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
        onSubmitEditing={formState.isSubmitting ? undefined : submitCredentials}
      />
      {Boolean(alertMessage) && <FormAlert message={alertMessage} />}
      <Button
        label="Sign in"
        isLoading={formState.isSubmitting}
        onPress={submitCredentials}
      />
      <Label variant="detail" color={colors.secondaryText} style={styles.hint}>
        Ask your administrator for an account
      </Label>
    </AccountCard>
  );
};

const styles = StyleSheet.create({
  hint: {textAlign: 'center'},
});

export default SignInScreen;
