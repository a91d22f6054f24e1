import {stopPublication} from '../../services/publishing/publicationService';
import ConfirmDialog from '../common/ConfirmDialog';

const StopPublishingDialog = ({channel, onClose}) => (
  <ConfirmDialog
    title={
      <>
        Stop publishing <bdi>{channel.name}</bdi>?
      </>
    }
    confirmLabel="Stop publishing"
    cancelLabel="Keep publishing"
    onConfirm={() => {
      stopPublication(channel.id);
      onClose();
    }}
    onClose={onClose}>
    Everyone who listens to this feed loses it at once, including talent on IFB.
  </ConfirmDialog>
);

export default StopPublishingDialog;
