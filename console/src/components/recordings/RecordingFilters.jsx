import {Select, SimpleGrid} from '@mantine/core';
import {DateTimePicker} from '@mantine/dates';
import {useQuery} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {DATE_TIME_FORMAT} from '../../domain/formats';
import {useCompactLayout} from '../../hooks/useCompactLayout';
import {channelsQuery} from '../../services/queries';

// Chromium drops the selection after a click on selected text, so that typed digits would be
// inserted among the old ones instead of replacing them.
const TIME_INPUT_PROPS = {onMouseUp: event => event.preventDefault()};

const RecordingFilters = ({filter, onChange}) => {
  const {data: channels = []} = useQuery(channelsQuery);
  const isCompact = useCompactLayout();

  const getTimeProps = field => ({
    // The medium calendar is wider than a small phone.
    size: isCompact ? 'sm' : 'md',
    clearable: true,
    highlightToday: true,
    weekendDays: [],
    placeholder: 'Any time',
    valueFormat: isCompact ? 'D MMM, HH:mm' : DATE_TIME_FORMAT,
    clearButtonProps: {'aria-label': 'Clear time'},
    submitButtonProps: {'aria-label': 'Apply time'},
    timePickerProps: {
      hoursInputProps: TIME_INPUT_PROPS,
      minutesInputProps: TIME_INPUT_PROPS,
      hoursInputLabel: 'Hour',
      minutesInputLabel: 'Minute',
    },
    value: filter[field]
      ? dayjs(filter[field]).format('YYYY-MM-DD HH:mm:ss')
      : null,
    onChange: localTime =>
      onChange({[field]: localTime && dayjs(localTime).toISOString()}),
  });

  return (
    <SimpleGrid cols={isCompact ? 2 : 3} spacing="sm">
      <Select
        label="Channel"
        style={isCompact ? {gridColumn: 'span 2'} : undefined}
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
