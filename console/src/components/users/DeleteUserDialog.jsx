import {List} from '@mantine/core';
import {formatCount} from '../../domain/text';
import {deleteUser} from '../../services/api/userRequests';
import ConfirmRequestDialog from '../common/ConfirmRequestDialog';
import OwnAccountWarning from './OwnAccountWarning';

const DeleteUserDialog = ({user, onClose}) => (
  <ConfirmRequestDialog
    title={
      <>
        Delete <bdi>{user.displayName}</bdi>?
      </>
    }
    confirmLabel="Delete user"
    successMessage="User deleted"
    sendRequest={() => deleteUser(user.id)}
    warning={<OwnAccountWarning user={user} />}
    onClose={onClose}>
    They are signed out at once. This also deletes:
    <List size="sm" spacing={4}>
      <List.Item>
        their panel, with {formatCount(user.keyCount, 'key')}
      </List.Item>
      <List.Item>direct keys to them, and their place in group keys</List.Item>
      <List.Item>their one-to-one chats</List.Item>
    </List>
    Recordings and their channel messages are kept. You cannot undo this.
  </ConfirmRequestDialog>
);

export default DeleteUserDialog;
