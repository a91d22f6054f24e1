import {Switch} from '@mantine/core';
import {useMutation} from '@tanstack/react-query';
import {updateChannel} from '../../services/api/channelRequests';
import {showFailure} from '../../services/notices';

const RecordingSwitch = ({channel}) => {
  const {mutate, isPending, variables} = useMutation({
    mutationFn: changes => updateChannel(channel.id, changes),
    // Mutations of one scope run in order, so the last click decides.
    scope: {id: channel.id},
    onError: error => showFailure('Could not switch recording', error),
  });

  return (
    <Switch
      color="red"
      label="Record"
      aria-label={`Record ${channel.name}`}
      styles={{label: {fontSize: 'var(--mantine-font-size-sm)'}}}
      checked={(isPending ? variables : channel).recording}
      onChange={event => mutate({recording: event.target.checked})}
    />
  );
};

export default RecordingSwitch;
