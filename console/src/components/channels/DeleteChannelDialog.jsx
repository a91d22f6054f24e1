import {List} from '@mantine/core';
import {formatCount} from '../../domain/text';
import {CHANNEL_KINDS} from '../../domain/vocabulary';
import {deleteChannel} from '../../services/api/channelRequests';
import {stopPublication} from '../../services/publishing/publicationService';
import ConfirmRequestDialog from '../common/ConfirmRequestDialog';

const DeleteChannelDialog = ({channel, onClose}) => {
  const isPartyline = channel.kind === 'partyline';
  const sendRequest = async () => {
    await deleteChannel(channel.id);
    stopPublication(channel.id);
  };

  return (
    <ConfirmRequestDialog
      title={
        <>
          Delete <bdi>{channel.name}</bdi>?
        </>
      }
      confirmLabel={`Delete ${CHANNEL_KINDS[channel.kind].noun}`}
      successMessage="Channel deleted"
      sendRequest={sendRequest}
      onClose={onClose}>
      Its audio stops for everyone at once. This also deletes:
      <List size="sm" spacing={4}>
        {channel.keyCount > 0 && (
          <List.Item>
            its {formatCount(channel.keyCount, 'key')}
            {isPartyline && ', except group keys that have other targets'}
          </List.Item>
        )}
        <List.Item>its chat</List.Item>
        {!isPartyline && <List.Item>its ingest address and token</List.Item>}
      </List>
      Recordings are kept. You cannot undo this.
    </ConfirmRequestDialog>
  );
};

export default DeleteChannelDialog;
