import {Text} from '@mantine/core';
import {formatDateTime} from '../../domain/formats';
import StatusLabel from '../common/StatusLabel';
import TalkTargets from './TalkTargets';

const describeStatus = (user, presence) => {
  if (user.disabled) {
    return {label: 'Disabled', color: 'yellow'};
  }
  if (!presence) {
    return {label: 'Unknown'};
  }
  if (presence.talking) {
    return {
      label: 'Talking',
      color: 'red',
      detail: <TalkTargets presence={presence} />,
    };
  }
  if (presence.online) {
    return {label: 'Online', color: 'green', detail: presence.locationLabel};
  }
  const {lastSeenAt} = presence;
  return {
    label: 'Offline',
    detail: lastSeenAt && `Since ${formatDateTime(lastSeenAt)}`,
  };
};

const UserStatus = ({user, presence}) => {
  const {label, color, detail} = describeStatus(user, presence);
  return (
    <>
      <StatusLabel color={color}>{label}</StatusLabel>
      <Text fz={13} c="dimmed" flex={1} truncate>
        {detail}
      </Text>
    </>
  );
};

export default UserStatus;
