import {useMutation} from '@tanstack/react-query';
import {showSuccess} from '../../services/notices';
import ConfirmDialog from './ConfirmDialog';

/** Asks before `sendRequest`, and stays open with the error if the server refuses. */
const ConfirmRequestDialog = ({
  sendRequest,
  successMessage,
  onClose,
  ...dialogProps
}) => {
  const {mutate, isPending, error} = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => showSuccess(successMessage),
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      isPending={isPending}
      error={error}
      onConfirm={() => mutate(undefined, {onSuccess: onClose})}
      onClose={onClose}
    />
  );
};

export default ConfirmRequestDialog;
