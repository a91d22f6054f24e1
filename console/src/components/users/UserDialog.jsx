import {userCreateSchema, userUpdateSchema} from '@cuedial/protocol';
import {TextInput} from '@mantine/core';
import {useMutation, useQuery} from '@tanstack/react-query';
import {pickChangedFields} from '../../domain/changedFields';
import {ROLES} from '../../domain/vocabulary';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {createUser, updateUser} from '../../services/api/userRequests';
import {showSuccess} from '../../services/notices';
import {settingsQuery} from '../../services/queries';
import ChoiceField from '../common/ChoiceField';
import DuckDepthInput from '../common/DuckDepthInput';
import FormDialog from '../common/FormDialog';
import NewPasswordInput from './NewPasswordInput';
import OwnAccountWarning from './OwnAccountWarning';

const NEW_USER = {
  displayName: '',
  username: '',
  password: '',
  role: 'crew',
  duckDb: null,
};

const pickEditableFields = ({displayName, username, role, duckDb}) => ({
  displayName,
  username,
  role,
  duckDb,
});

/** Edits `user`, or creates a user if it is undefined. */
const UserDialog = ({user, onClose}) => {
  const {data: settings} = useQuery(settingsQuery);
  const {mutateAsync: saveUser} = useMutation({
    mutationFn: values =>
      user
        ? updateUser(
            user.id,
            pickChangedFields(values, pickEditableFields(user)),
          )
        : createUser(values),
    onSuccess: () => {
      showSuccess(user ? 'User saved' : 'User added');
      onClose();
    },
  });
  const form = useSchemaForm({
    schema: user ? userUpdateSchema : userCreateSchema,
    initialValues: user ? pickEditableFields(user) : NEW_USER,
    onSubmit: saveUser,
  });
  const {role} = form.values;

  const changeRole = nextRole => {
    form.setFieldValue('role', nextRole);
    // The field is hidden for other roles, where an invalid value could not be corrected.
    form.resetField('duckDb');
  };

  return (
    <FormDialog
      title={user ? 'Edit user' : 'Add user'}
      submitLabel={user ? 'Save' : 'Add user'}
      form={form}
      warning={user && role !== user.role && <OwnAccountWarning user={user} />}
      onClose={onClose}>
      <TextInput
        label="Display name"
        description="The name or position that others see, such as Camera 2."
        dir="auto"
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('displayName')}
      />
      <TextInput
        label="Username"
        autoComplete="off"
        autoCapitalize="none"
        spellCheck={false}
        {...form.getInputProps('username')}
      />
      {!user && (
        <NewPasswordInput
          label="Password"
          {...form.getInputProps('password')}
        />
      )}
      <ChoiceField
        label="Role"
        definitions={ROLES}
        {...form.getInputProps('role')}
        onChange={changeRole}
      />
      {role === 'talent' && (
        <DuckDepthInput
          placeholder={
            settings && `Server setting: ${settings.duckDb}`.replace('-', '−')
          }
          description="How far program drops during IFB talk. Leave empty to follow the server setting."
          {...form.getInputProps('duckDb')}
        />
      )}
    </FormDialog>
  );
};

export default UserDialog;
