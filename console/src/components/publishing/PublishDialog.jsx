import {Button, Input, Select, Stack, Text} from '@mantine/core';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useAudioInputPreview} from '../../hooks/useAudioInputPreview';
import {useCurrentChannel} from '../../hooks/useCurrentChannel';
import {startPublication} from '../../services/publishing/publicationService';
import Dialog from '../common/Dialog';
import DialogActions from '../common/DialogActions';
import WarningAlert from '../common/WarningAlert';
import LevelMeter from './LevelMeter';

const PublishDialog = ({channel: initialChannel, onClose}) => {
  const channel = useCurrentChannel(initialChannel);
  const [selectedDeviceId, setSelectedDeviceId] = useState(null);
  const preview = useAudioInputPreview(selectedDeviceId);
  const deviceId = selectedDeviceId ?? preview.openDeviceId ?? null;
  const {mutate, isPending, variables, error} = useMutation({
    mutationFn: startPublication,
  });
  // The token that this dialog is creating must not trigger its own warning.
  const {hasIngestToken, hasSignal} = isPending ? variables.channel : channel;

  return (
    <Dialog
      title={
        <>
          Publish <bdi>{channel.name}</bdi> from this computer
        </>
      }
      onClose={onClose}>
      <Stack>
        {hasIngestToken && (
          <WarningAlert>
            {hasSignal
              ? 'Another source is publishing this feed. Starting here disconnects it and replaces its ingest token.'
              : "Starting replaces this feed's ingest token. An encoder that has the current one will need a new one."}
          </WarningAlert>
        )}
        <Select
          label="Audio input"
          placeholder={
            preview.error ? 'No input' : 'Allow the microphone to list inputs'
          }
          description="Sent as it is, with no echo cancellation, noise suppression or gain control."
          searchable={false}
          allowDeselect={false}
          data={preview.devices.map(device => ({
            value: device.deviceId,
            label: device.label,
          }))}
          value={deviceId}
          onChange={setSelectedDeviceId}
        />
        <Input.Wrapper
          label="Level"
          labelElement="div"
          description="Set the source so that peaks stay out of the red.">
          <LevelMeter getPeakLevel={preview.getPeakLevel} />
        </Input.Wrapper>
        <Text size="sm">
          Publishing continues on every console page. Keep this tab open and the
          computer awake.
        </Text>
        <DialogActions error={preview.error ?? error}>
          <Button variant="default" disabled={isPending} onClick={onClose}>
            Cancel
          </Button>
          {preview.error ? (
            <Button onClick={preview.reopenInput}>Try again</Button>
          ) : (
            <Button
              disabled={!preview.openDeviceId}
              loading={isPending}
              onClick={() => mutate({channel, deviceId}, {onSuccess: onClose})}>
              Start publishing
            </Button>
          )}
        </DialogActions>
      </Stack>
    </Dialog>
  );
};

export default PublishDialog;
