import {Button, getDefaultZIndex, Stack} from '@mantine/core';
import Dialog from './Dialog';
import DialogActions from './DialogActions';

const ConfirmDialog = ({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  isPending,
  warning,
  error,
  onConfirm,
  onClose,
  children,
}) => (
  <Dialog
    title={title}
    size={440}
    centered
    zIndex={getDefaultZIndex('modal') + 1}
    onClose={onClose}>
    <Stack fz="sm">
      {children}
      <DialogActions warning={warning} error={error}>
        <Button variant="default" data-autofocus onClick={onClose}>
          {cancelLabel}
        </Button>
        <Button color="red" loading={isPending} onClick={onConfirm}>
          {confirmLabel}
        </Button>
      </DialogActions>
    </Stack>
  </Dialog>
);

export default ConfirmDialog;
