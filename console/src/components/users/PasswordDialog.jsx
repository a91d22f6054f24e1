import {userUpdateSchema} from '@cuedial/protocol';
import {Text} from '@mantine/core';
import {useMutation} from '@tanstack/react-query';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {updateUser} from '../../services/api/userRequests';
import {showSuccess} from '../../services/notices';
import FormDialog from '../common/FormDialog';
import NewPasswordInput from './NewPasswordInput';
import OwnAccountWarning from './OwnAccountWarning';

const PasswordDialog = ({user, onClose}) => {
  const {mutateAsync: resetPassword} = useMutation({
    mutationFn: changes => updateUser(user.id, changes),
    onSuccess: () => {
      showSuccess('Password reset');
      onClose();
    },
  });
  const form = useSchemaForm({
    schema: userUpdateSchema,
    initialValues: {password: ''},
    onSubmit: resetPassword,
  });

  return (
    <FormDialog
      title="Reset password"
      submitLabel="Reset password"
      form={form}
      warning={<OwnAccountWarning user={user} />}
      onClose={onClose}>
      <Text size="sm">
        <b>
          <bdi>{user.displayName}</bdi>
        </b>{' '}
        is signed out on every device at once, and needs the new password to
        sign in again.
      </Text>
      <NewPasswordInput
        label="New password"
        data-autofocus
        {...form.getInputProps('password')}
      />
    </FormDialog>
  );
};

export default PasswordDialog;
