import {formatDateTime} from '../../domain/formats';
import {deleteRecording} from '../../services/api/recordingRequests';
import ConfirmRequestDialog from '../common/ConfirmRequestDialog';

const DeleteRecordingDialog = ({recording, onDeleted, onClose}) => (
  <ConfirmRequestDialog
    title="Delete this recording?"
    confirmLabel="Delete recording"
    successMessage="Recording deleted"
    sendRequest={() => deleteRecording(recording.id).then(onDeleted)}
    onClose={onClose}>
    <div>
      The recording of{' '}
      <b>
        <bdi>{recording.channelName}</bdi>
      </b>{' '}
      from {formatDateTime(recording.startedAt)} is removed from the server. You
      cannot undo this.
    </div>
  </ConfirmRequestDialog>
);

export default DeleteRecordingDialog;
