import ConfirmDialog from './ConfirmDialog';

const DiscardChangesDialog = ({onDiscard, onClose}) => (
  <ConfirmDialog
    title="Discard your changes?"
    confirmLabel="Discard changes"
    cancelLabel="Keep editing"
    onConfirm={onDiscard}
    onClose={onClose}>
    What you entered has not been saved.
  </ConfirmDialog>
);

export default DiscardChangesDialog;
