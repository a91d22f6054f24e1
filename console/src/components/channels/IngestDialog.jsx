import {Button, Group, Input, Stack, Text} from '@mantine/core';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useCurrentChannel} from '../../hooks/useCurrentChannel';
import {useDialog} from '../../hooks/useDialog';
import {
  createIngestToken,
  revokeIngestToken,
} from '../../services/api/channelRequests';
import {getWhipUrl} from '../../services/api/whipRequests';
import ConfirmRequestDialog from '../common/ConfirmRequestDialog';
import CopyField from '../common/CopyField';
import Dialog from '../common/Dialog';
import ErrorAlert from '../common/ErrorAlert';
import SignalStatus from './SignalStatus';

const DISCONNECT_WARNING =
  'Whatever publishes with the current token is disconnected at once, and listeners lose the feed.';

const IngestDialog = ({channel: initialChannel, onClose}) => {
  const channel = useCurrentChannel(initialChannel);
  const [token, setToken] = useState(null);
  const [confirmDialog, openDialog] = useDialog();
  const createToken = async () => setToken(await createIngestToken(channel.id));
  const creation = useMutation({mutationFn: createToken});

  const confirmReplacement = () =>
    openDialog(ConfirmRequestDialog, {
      title: 'Replace the ingest token?',
      children: DISCONNECT_WARNING,
      confirmLabel: 'Replace token',
      successMessage: 'Token replaced',
      sendRequest: createToken,
    });

  const confirmRevocation = () =>
    openDialog(ConfirmRequestDialog, {
      title: 'Revoke the ingest token?',
      children: DISCONNECT_WARNING,
      confirmLabel: 'Revoke token',
      successMessage: 'Token revoked',
      sendRequest: async () => {
        await revokeIngestToken(channel.id);
        setToken(null);
      },
    });

  return (
    <Dialog
      title={
        <>
          Encoder for <bdi>{channel.name}</bdi>
        </>
      }
      size={640}
      closeOnClickOutside={!token}
      closeOnEscape={!confirmDialog}
      trapFocus={!confirmDialog}
      onClose={onClose}>
      <Stack>
        <Text size="sm">
          Enter the address and token in an encoder that sends Opus audio over
          WHIP.
        </Text>
        <CopyField label="Ingest address" value={getWhipUrl(channel.id)} />
        {token ? (
          <CopyField
            label="Ingest token"
            description="Enter it as the bearer token. Copy it now: it is shown only once."
            value={token}
          />
        ) : (
          <Input.Wrapper label="Ingest token" labelElement="div">
            <Text size="sm" c="dimmed">
              {channel.hasIngestToken
                ? 'This feed has a token, which cannot be shown again. Replace it if you need a copy.'
                : 'This feed has no token yet. Create one for the encoder.'}
            </Text>
          </Input.Wrapper>
        )}
        <Group gap="sm">
          {channel.hasIngestToken ? (
            <>
              <Button variant="default" onClick={confirmReplacement}>
                Replace token
              </Button>
              <Button variant="default" onClick={confirmRevocation}>
                Revoke token
              </Button>
            </>
          ) : (
            <Button
              loading={creation.isPending}
              onClick={() => creation.mutate()}>
              Create token
            </Button>
          )}
        </Group>
        <ErrorAlert error={creation.error} />
        <Group justify="space-between" mt="xs">
          <SignalStatus channel={channel} />
          <Button variant="default" onClick={onClose}>
            Done
          </Button>
        </Group>
      </Stack>
      {confirmDialog}
    </Dialog>
  );
};

export default IngestDialog;
