import {Select, SimpleGrid} from '@mantine/core';
import {DateTimePicker} from '@mantine/dates';
import {useQuery} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {DATE_TIME_FORMAT} from '../../domain/formats';
import {channelsQuery} from '../../services/queries';

const RecordingFilters = ({filter, onChange}) => {
  const {data: channels = []} = useQuery(channelsQuery);

  const getTimeProps = field => ({
    size: 'md',
    clearable: true,
    placeholder: 'Any time',
    valueFormat: DATE_TIME_FORMAT,
    clearButtonProps: {'aria-label': 'Clear time'},
    submitButtonProps: {'aria-label': 'Apply time'},
    value: filter[field]
      ? dayjs(filter[field]).format('YYYY-MM-DD HH:mm:ss')
      : null,
    onChange: localTime =>
      onChange({[field]: localTime && dayjs(localTime).toISOString()}),
  });

  return (
    <SimpleGrid cols={{base: 1, xs: 3}} spacing="sm">
      <Select
        label="Channel"
        placeholder="All channels"
        clearable
        clearButtonProps={{'aria-label': 'Clear channel'}}
        data={channels.map(channel => ({
          value: channel.id,
          label: channel.name,
        }))}
        value={filter.channelId ?? null}
        onChange={channelId => onChange({channelId})}
      />
      <DateTimePicker
        label="From"
        defaultTimeValue="00:00"
        {...getTimeProps('from')}
      />
      <DateTimePicker
        label="To"
        defaultTimeValue="23:59"
        error={filter.to < filter.from && 'Choose a time after From'}
        {...getTimeProps('to')}
      />
    </SimpleGrid>
  );
};

export default RecordingFilters;
