import {panelCopySchema} from '@cuedial/protocol';
import {Text} from '@mantine/core';
import {useMutation, useQuery} from '@tanstack/react-query';
import {formatCount, formatNames} from '../../domain/text';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {copyPanel} from '../../services/api/panelRequests';
import {showSuccess} from '../../services/notices';
import {usersQuery} from '../../services/queries';
import FormDialog from '../common/FormDialog';
import WarningAlert from '../common/WarningAlert';
import UserChecklist from '../users/UserChecklist';

const CopyPanelDialog = ({owner, onClose}) => {
  const {data: users} = useQuery(usersQuery);
  const {mutateAsync: sendCopy} = useMutation({
    mutationFn: ({userIds}) => copyPanel(owner.id, userIds),
    onSuccess: (_response, {userIds}) => {
      showSuccess(`Panel copied to ${formatCount(userIds.length, 'user')}`);
      onClose();
    },
  });
  const form = useSchemaForm({
    schema: panelCopySchema,
    initialValues: {userIds: []},
    onSubmit: sendCopy,
  });
  const overwrittenNames = users
    .filter(user => user.keyCount > 0 && form.values.userIds.includes(user.id))
    .map(user => user.displayName);

  return (
    <FormDialog
      title={
        <>
          Copy the panel of <bdi>{owner.displayName}</bdi>
        </>
      }
      submitLabel="Copy panel"
      form={form}
      warning={
        overwrittenNames.length > 0 &&
        !form.submitting && (
          <WarningAlert>
            <Text size="sm" lineClamp={3}>
              This replaces the keys of{' '}
              {formatCount(overwrittenNames.length, 'user')}:{' '}
              {formatNames(overwrittenNames)}.
            </Text>
          </WarningAlert>
        )
      }
      onClose={onClose}>
      <Text size="sm">
        Each user gets their own copy of the keys and the initial layout,
        without any key to themselves.
      </Text>
      <UserChecklist
        users={users.filter(user => user.id !== owner.id)}
        {...form.getInputProps('userIds')}
      />
    </FormDialog>
  );
};

export default CopyPanelDialog;
