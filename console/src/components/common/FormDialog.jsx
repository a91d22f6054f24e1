import {Button, Stack} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {useUnsavedChanges} from '../../hooks/useUnsavedChanges';
import Dialog from './Dialog';
import DiscardChangesDialog from './DiscardChangesDialog';
import DialogActions from './DialogActions';

/** @param {object} props.form The result of `useSchemaForm`. */
const FormDialog = ({title, form, submitLabel, warning, onClose, children}) => {
  const [isConfirming, confirmation] = useDisclosure(false);
  const isDirty = form.isDirty();
  useUnsavedChanges(isDirty);

  const requestClose = () => {
    if (form.submitting) {
      return;
    }
    if (isDirty) {
      confirmation.open();
    } else {
      onClose();
    }
  };

  return (
    <>
      <Dialog
        title={title}
        closeOnEscape={!isConfirming}
        trapFocus={!isConfirming}
        onClose={requestClose}>
        <Stack component="form" noValidate onSubmit={form.handleSubmit}>
          {children}
          <DialogActions warning={warning} error={form.submitError}>
            <Button variant="default" onClick={requestClose}>
              Cancel
            </Button>
            <Button type="submit" loading={form.submitting}>
              {submitLabel}
            </Button>
          </DialogActions>
        </Stack>
      </Dialog>
      {isConfirming && (
        <DiscardChangesDialog
          onDiscard={onClose}
          onClose={confirmation.close}
        />
      )}
    </>
  );
};

export default FormDialog;
