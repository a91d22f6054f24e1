import {SegmentedControl} from '@mantine/core';
import {usePresenceStore} from '../../stores/presenceStore';

const usePresenceCount = flag =>
  usePresenceStore(
    state =>
      Object.values(state.presenceByUserId).filter(presence => presence[flag])
        .length,
  );

/** `value` is 'all', or the name of the presence flag that a user must have. */
const StatusFilter = ({userCount, value, onChange}) => {
  const onlineCount = usePresenceCount('online');
  const talkingCount = usePresenceCount('talking');
  return (
    <SegmentedControl
      aria-label="Status"
      w={{base: '100%', sm: 320}}
      data={[
        {value: 'all', label: `All ${userCount}`},
        {value: 'online', label: `Online ${onlineCount}`},
        {value: 'talking', label: `Talking ${talkingCount}`},
      ]}
      value={value}
      onChange={onChange}
    />
  );
};

export default StatusFilter;
