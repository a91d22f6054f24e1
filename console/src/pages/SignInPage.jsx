import {loginRequestSchema} from '@cuedial/protocol';
import {
  Button,
  Center,
  Paper,
  PasswordInput,
  Stack,
  Text,
  TextInput,
  Title,
} from '@mantine/core';
import {useDocumentTitle} from '@mantine/hooks';
import ErrorAlert from '../components/common/ErrorAlert';
import Logo from '../components/common/Logo';
import WarningAlert from '../components/common/WarningAlert';
import PublicationList from '../components/publishing/PublicationList';
import {useConsoleHeading} from '../hooks/useConsoleHeading';
import {useSchemaForm} from '../hooks/useSchemaForm';
import {signIn} from '../services/sessionService';
import {useSessionStore} from '../stores/sessionStore';

const SignInPage = () => {
  useDocumentTitle('Sign in · Cuedial');
  const {title, subtitle} = useConsoleHeading();
  const signOutMessage = useSessionStore(state => state.signOutMessage);
  const form = useSchemaForm({
    schema: loginRequestSchema,
    initialValues: {username: '', password: ''},
    onSubmit: signIn,
  });

  return (
    <Stack mih="100dvh" gap={0}>
      <PublicationList />
      <Center component="main" flex={1} p="md">
        <Stack w="100%" maw={400} gap="lg">
          <Stack align="center" gap={4} ta="center">
            <Logo size={64} />
            <Title order={1} dir="auto" mt="sm">
              {title}
            </Title>
            <Text c="dimmed">{subtitle}</Text>
          </Stack>
          <Paper p="lg">
            <Stack component="form" noValidate onSubmit={form.handleSubmit}>
              {signOutMessage && !form.submitError && (
                <WarningAlert>{signOutMessage}</WarningAlert>
              )}
              <TextInput
                label="Username"
                autoComplete="username"
                autoCapitalize="none"
                spellCheck={false}
                autoFocus
                {...form.getInputProps('username')}
              />
              <PasswordInput
                label="Password"
                autoComplete="current-password"
                {...form.getInputProps('password')}
              />
              <ErrorAlert error={form.submitError} />
              <Button type="submit" mt={4} loading={form.submitting}>
                Sign in
              </Button>
            </Stack>
          </Paper>
          <Text size="sm" c="dimmed" ta="center">
            For administrators. Crew and talent use the Cuedial app.
          </Text>
        </Stack>
      </Center>
    </Stack>
  );
};

export default SignInPage;
