import {
  mdiAccountCancelOutline,
  mdiAccountCheckOutline,
  mdiDeleteOutline,
  mdiLockReset,
  mdiPencilOutline,
  mdiViewGridOutline,
} from '@mdi/js';
import {useMutation} from '@tanstack/react-query';
import {Link} from 'react-router';
import {updateUser} from '../../services/api/userRequests';
import {showFailure, showSuccess} from '../../services/notices';
import RowMenu from '../common/RowMenu';
import DeleteUserDialog from './DeleteUserDialog';
import DisableUserDialog from './DisableUserDialog';
import PasswordDialog from './PasswordDialog';
import UserDialog from './UserDialog';

const UserMenu = ({user, openDialog}) => {
  const {mutate: enableUser} = useMutation({
    mutationFn: () => updateUser(user.id, {disabled: false}),
    onSuccess: () => showSuccess('Account enabled'),
    onError: error => showFailure('Could not enable the account', error),
  });

  const items = [
    {
      label: 'Edit user',
      icon: mdiPencilOutline,
      onClick: () => openDialog(UserDialog, {user}),
    },
    {
      label: 'Edit panel',
      icon: mdiViewGridOutline,
      component: Link,
      to: `/panels/${user.id}`,
    },
    {
      label: 'Reset password',
      icon: mdiLockReset,
      onClick: () => openDialog(PasswordDialog, {user}),
    },
    user.disabled
      ? {
          label: 'Enable account',
          icon: mdiAccountCheckOutline,
          onClick: () => enableUser(),
        }
      : {
          label: 'Disable account',
          icon: mdiAccountCancelOutline,
          onClick: () => openDialog(DisableUserDialog, {user}),
        },
    {
      label: 'Delete user',
      icon: mdiDeleteOutline,
      color: 'red',
      onClick: () => openDialog(DeleteUserDialog, {user}),
    },
  ];

  return <RowMenu name={user.displayName} items={items} />;
};

export default UserMenu;
