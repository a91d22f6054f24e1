import {updateUser} from '../../services/api/userRequests';
import ConfirmRequestDialog from '../common/ConfirmRequestDialog';
import OwnAccountWarning from './OwnAccountWarning';

const DisableUserDialog = ({user, onClose}) => (
  <ConfirmRequestDialog
    title={
      <>
        Disable <bdi>{user.displayName}</bdi>?
      </>
    }
    confirmLabel="Disable account"
    successMessage="Account disabled"
    sendRequest={() => updateUser(user.id, {disabled: true})}
    warning={<OwnAccountWarning user={user} />}
    onClose={onClose}>
    Their microphone closes and they are signed out at once. Their panel is kept
    for when you enable the account again.
  </ConfirmRequestDialog>
);

export default DisableUserDialog;
