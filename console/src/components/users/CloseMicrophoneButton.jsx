import {Button} from '@mantine/core';
import {mdiMicrophoneOff} from '@mdi/js';
import {useMutation} from '@tanstack/react-query';
import {closeMicrophone} from '../../services/api/userRequests';
import {showFailure, showSuccess} from '../../services/notices';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';

const CloseMicrophoneButton = ({user, isIconOnly}) => {
  const {mutate, isPending} = useMutation({
    mutationFn: () => closeMicrophone(user.id),
    onSuccess: () =>
      showSuccess(`Closed the microphone of ${user.displayName}`),
    onError: error => showFailure('The microphone is still open', error),
  });
  const buttonProps = {
    color: 'red',
    loading: isPending,
    onClick: () => mutate(),
  };

  return isIconOnly ? (
    <IconButton
      icon={mdiMicrophoneOff}
      label="Close microphone"
      variant="filled"
      {...buttonProps}
    />
  ) : (
    <Button leftSection={<Icon path={mdiMicrophoneOff} />} {...buttonProps}>
      Close microphone
    </Button>
  );
};

export default CloseMicrophoneButton;
