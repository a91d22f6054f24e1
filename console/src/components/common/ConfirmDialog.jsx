import {Button, getDefaultZIndex, Group, Stack} from '@mantine/core';
import Dialog from './Dialog';
import ErrorAlert from './ErrorAlert';

const ConfirmDialog = ({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  isPending,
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
      <ErrorAlert error={error} />
      <Group justify="flex-end" gap="sm" mt="xs">
        <Button variant="default" data-autofocus onClick={onClose}>
          {cancelLabel}
        </Button>
        <Button color="red" loading={isPending} onClick={onConfirm}>
          {confirmLabel}
        </Button>
      </Group>
    </Stack>
  </Dialog>
);

export default ConfirmDialog;
