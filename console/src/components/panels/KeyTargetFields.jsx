import {MultiSelect, Select} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import {useOtherUserOptions} from '../../hooks/useOtherUserOptions';
import {channelsQuery} from '../../services/queries';

/** Offers only the targets that are valid for the key's type. */
const KeyTargetFields = ({owner, values, errors, onChange}) => {
  const {data: channels} = useQuery(channelsQuery);
  const isProgram = values.type === 'program';
  const channelOptions = channels
    .filter(channel => (channel.kind === 'program') === isProgram)
    .map(channel => ({value: channel.id, label: channel.name}));
  const userOptions = useOtherUserOptions(owner.id);

  const channelProps = {
    data: channelOptions,
    error: errors.targetChannelIds,
    description:
      channelOptions.length === 0 &&
      'There is none yet. Add one on the Channels page.',
  };
  const userProps = {
    data: userOptions,
    error: errors.targetUserId ?? errors.targetUserIds,
    description:
      userOptions.length === 0 &&
      'There is nobody else yet. Add them on the Users page.',
  };

  if (values.type === 'group') {
    return (
      <>
        <MultiSelect
          label="Partylines"
          {...channelProps}
          value={values.targetChannelIds}
          onChange={targetChannelIds => onChange({targetChannelIds})}
        />
        <MultiSelect
          label="People"
          {...userProps}
          value={values.targetUserIds}
          onChange={targetUserIds => onChange({targetUserIds})}
        />
      </>
    );
  }

  return values.type === 'direct' ? (
    <Select
      label="Person"
      allowDeselect={false}
      {...userProps}
      value={values.targetUserId}
      onChange={targetUserId => onChange({targetUserId})}
    />
  ) : (
    <Select
      label={isProgram ? 'Program feed' : 'Partyline'}
      allowDeselect={false}
      {...channelProps}
      value={values.targetChannelIds[0] ?? null}
      onChange={channelId => onChange({targetChannelIds: [channelId]})}
    />
  );
};

export default KeyTargetFields;
